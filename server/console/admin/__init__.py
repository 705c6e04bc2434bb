from django.contrib import admin

from console.admin import catalog, money, transfers, users
from console.sign_in import ThrottledSignInForm

__all__ = ["catalog", "money", "transfers", "users"]

admin.site.site_header = "Mithaq operator console"
admin.site.site_title = "Mithaq"
admin.site.site_url = None
admin.site.login_form = ThrottledSignInForm
admin.site.disable_action("delete_selected")
