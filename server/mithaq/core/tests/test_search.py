import pytest
from django.db import connection
from hypothesis import given
from hypothesis import strategies as st

from mithaq.core.search import build_search_document, build_search_query

pytestmark = pytest.mark.django_db


def is_match(text, search):
    with connection.cursor() as cursor:
        parameters = [build_search_document(text), build_search_query(search)]
        cursor.execute("SELECT %s::tsvector @@ %s::tsquery", parameters)
        return cursor.fetchone()[0]


@pytest.mark.parametrize(
    ("text", "search"),
    [
        ("إدارة حسابات التواصل", "ادارة"),
        ("ترجمة عقد", "ترجمه"),
        ("كتابة محتوى", "محتوي"),
        ("مسؤول مبيعات", "مسئول"),
        ("تَصْمِيم شعار", "تصميم"),
        ("تصـــميم شعار", "تصميم"),
        ("كتابة مقالات", "کتابة"),
        ("مونتاج فيديو", "ڤیدیو"),
        ("ﺗﺼﻤﻴﻢ شعار", "تصميم"),
        ("تصميم شعار", "\u200fتصميم  شعار "),
        ("خطة 2027", "٢٠٢٧"),
        ("تطبيق React Native", "react"),
        ("Café menu", "CAFE"),
    ],
)
def test_spelling_variants_match(text, search):
    assert is_match(text, search)


@pytest.mark.parametrize(
    ("text", "search"),
    [
        ("المتجر الإلكتروني", "الكتروني"),
        ("متجر إلكتروني", "الإلكتروني"),
        ("تصميم شعار", "التصميم"),
        ("للكتابة والترجمة", "ترجمة"),
        ("للكتابة والترجمة", "كتابة"),
        ("هوية لمقهى", "مقهى"),
        ("ترجمة وكتابة", "كتابة وترجمة"),
        ("خبرة بـLaravel وPHP", "php laravel"),
    ],
)
def test_attached_articles_and_particles_are_ignored(text, search):
    assert is_match(text, search)


@pytest.mark.parametrize(
    ("text", "search"),
    [
        ("تطوير تطبيقات جوال", "تطبيق"),
        ("تطوير تطبيق جوال", "تطبيقات"),
        ("مطلوب مبرمجين", "مبرمج"),
        ("مطلوب مبرمج", "مبرمجون"),
        ("مطلوب مصمم", "مصممة"),
        ("مونتاج فيديو", "فيديوهات"),
        ("تصميم المواقع", "موقع"),
        ("برمجة متجر", "متاجر"),
        ("Logo designer", "design"),
        ("Logo design", "designers logos"),
    ],
)
def test_inflected_forms_match(text, search):
    assert is_match(text, search)


@pytest.mark.parametrize(("text", "search"), [("تصميم شعار", "تصم"), ("مونتاج فيديو", "في")])
def test_partly_typed_word_matches(text, search):
    assert is_match(text, search)


def test_stop_words_are_not_required():
    assert is_match("خبير تسويق", "خبير في التسويق")


@pytest.mark.parametrize(
    ("text", "search", "expected"),
    [
        ("مبرمج C#", "c#", True),
        ("مبرمج C++", "C++", True),
        ("مبرمج C++", "c#", False),
        ("مبرمج CSS", "c", False),
        ("مطور Node.js", "node.js", True),
    ],
)
def test_technology_names_stay_distinct(text, search, expected):
    assert is_match(text, search) is expected


@pytest.mark.parametrize(
    ("text", "search"),
    [("تصميم شعار", "تصميم موقع"), ("سرعة وجودة", "لوجو"), ("تصميم شعار", "موقع | تصميم")],
)
def test_text_without_every_word_does_not_match(text, search):
    assert not is_match(text, search)


def test_punctuation_gives_no_query():
    assert build_search_query("؟! ':* & \\") == ""


@given(st.text(max_size=40))
def test_any_text_finds_itself(text):
    assert is_match(f"شعار {text}", f"شعار {text}")
