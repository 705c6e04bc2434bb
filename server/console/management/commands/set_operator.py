from mithaq.accounts.management.rights_command import RightsCommand


class Command(RightsCommand):
    help = "Lets a registered user sign in to the operator console."
    flag_names = ["is_staff", "is_superuser"]
