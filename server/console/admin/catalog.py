from django.contrib import admin

from mithaq.jobs.models import Category


@admin.register(Category)
class CategoryAdmin(admin.ModelAdmin):
    list_display = ["slug", "name_ar", "name_en", "position"]
    fields = ["slug", "name_ar", "name_en", "position", "description_ar", "description_en"]
