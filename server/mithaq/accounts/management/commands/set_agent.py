from mithaq.accounts.management.rights_command import RightsCommand


class Command(RightsCommand):
    help = "Makes a registered user a support agent."
    flag_names = ["is_agent"]
