import pytest

from mithaq.core.email import send_branded_email

MESSAGE = {"recipient": "a@example.com", "locale": "ar", "subject": "عقد", "paragraphs": ["نص"]}


@pytest.mark.parametrize(("locale", "expected"), [("ar", "rtl"), ("en", "ltr")])
def test_html_takes_the_direction_of_the_locale(mailoutbox, locale, expected):
    send_branded_email(**{**MESSAGE, "locale": locale})

    assert f'<html lang="{locale}" dir="{expected}">' in mailoutbox[0].alternatives[0].content


def test_markup_in_a_paragraph_stays_text_in_both_parts(mailoutbox):
    send_branded_email(**{**MESSAGE, "paragraphs": ["<b>R&D</b>"]})

    assert "<b>R&D</b>" in mailoutbox[0].body
    assert "&lt;b&gt;R&amp;D&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_markup_in_the_subject_is_escaped_in_the_title_and_heading(mailoutbox):
    send_branded_email(**{**MESSAGE, "subject": "<b>R&D</b>"})

    assert mailoutbox[0].alternatives[0].content.count("&lt;b&gt;R&amp;D&lt;/b&gt;") == 2


def test_line_break_in_the_subject_becomes_a_space(mailoutbox):
    send_branded_email(**{**MESSAGE, "subject": "عقد\r\nجديد"})

    assert mailoutbox[0].subject == "عقد جديد"
