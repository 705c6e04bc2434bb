import codecs
import csv
from io import StringIO

import pytest

from mithaq.core.business_time import get_business_date
from mithaq.wallet import statement
from mithaq.wallet.tests.factories import add_pending_earning

JOB_COLUMN = 2
AMOUNT_COLUMN = 4


def download_statement(client, **query):
    return client.get("/wallet/statement", {"currency": "SAR", **query}).getvalue()


def read_rows(client, **query):
    return list(csv.reader(StringIO(download_statement(client, **query).decode("utf-8-sig"))))


def test_file_starts_with_byte_order_mark(client):
    assert download_statement(client).startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize(
    ("locale", "expected"), [("ar", "دفعة مرحلة"), ("en", "Milestone payment")]
)
def test_rows_use_language_of_user(client, user, method, locale, expected):
    user.locale = locale

    assert read_rows(client)[1][1] == expected


def test_negative_amount_stays_numeric(client, method):
    assert [row[AMOUNT_COLUMN] for row in read_rows(client)[1:]] == ["300.00", "-30.00"]


@pytest.mark.parametrize(
    ("job_title", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'=1+1"),
        ("شعار;=1+1", "شعار;'=1+1"),
        ("شعار\n=1+1", "شعار =1+1"),
        ('شعار, "هوية"', 'شعار, "هوية"'),
    ],
)
def test_title_stays_text(client, user, job_title, expected):
    add_pending_earning(user, job_title=job_title)

    assert read_rows(client)[1][JOB_COLUMN] == expected


def test_start_date_omits_earlier_entries(client, user, method):
    add_pending_earning(user, gross=100)

    rows = read_rows(client, start_date=get_business_date())

    assert [row[AMOUNT_COLUMN] for row in rows[1:]] == ["100.00", "-10.00"]


def test_rows_are_streamed_in_chunks(client, method, monkeypatch):
    monkeypatch.setattr(statement, "ROWS_PER_CHUNK", 1)

    chunks = client.get("/wallet/statement?currency=SAR").streaming_content

    assert len(list(chunks)) == 3
