import uuid
from typing import Any

from django.db import migrations

# slug, name_ar, name_en, description_ar, description_en
CATEGORIES = [
    ("programming", "برمجة", "Programming", "البرمجة وتطوير المواقع والتطبيقات", "Programming, web and app development"),
    ("design", "تصميم", "Design", "التصميم الجرافيكي وواجهات الاستخدام", "Graphic and UI/UX design"),
    ("marketing", "تسويق", "Marketing", "التسويق الرقمي ومنصات التواصل", "Digital marketing and social media"),
    ("writing", "كتابة وترجمة", "Writing", "الكتابة والترجمة وصناعة المحتوى", "Writing, translation and content"),
    ("media", "صوت وفيديو", "Audio & video", "المونتاج والإنتاج الصوتي والمرئي", "Audio and video editing and production"),
    ("consulting", "استشارات وإدارة", "Consulting", "الاستشارات والخدمات الإدارية", "Consulting and administrative services"),
    ("education", "تعليم وتدريب", "Education", "الدروس والدورات والحقائب التدريبية", "Education and training"),
    ("other", "أخرى", "Other", "ما لا يندرج تحت المجالات السابقة", "Work that fits no other category"),
]  # fmt: skip


def create_categories(apps: Any, schema_editor: Any) -> None:
    category_model = apps.get_model("jobs", "Category")
    category_model.objects.bulk_create(
        category_model(
            # The same ids in every database keep cached and saved filters valid.
            id=uuid.uuid5(uuid.NAMESPACE_URL, f"mithaq:category:{slug}"),
            slug=slug,
            name_ar=name_ar,
            name_en=name_en,
            description_ar=description_ar,
            description_en=description_en,
            position=position,
        )
        for position, (slug, name_ar, name_en, description_ar, description_en) in enumerate(
            CATEGORIES
        )
    )


def delete_categories(apps: Any, schema_editor: Any) -> None:
    apps.get_model("jobs", "Category").objects.all().delete()


class Migration(migrations.Migration):
    dependencies = [("jobs", "0001_initial")]

    operations = [migrations.RunPython(create_categories, delete_categories)]
