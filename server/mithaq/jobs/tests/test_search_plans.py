import pytest
from django.db import connection

from mithaq.core.tests.support import get_generic_plan_counts
from mithaq.jobs.search_statistics import SearchStatistics, get_search_statistics
from mithaq.jobs.tests.factories import JobFactory
from mithaq.jobs.tests.feed import create_job_aged, get_feed_ids, get_ids

pytestmark = pytest.mark.django_db

SKILLS = ["Python", "Python", "Python", "PHP", "PHP", "Python", "PHP", "PHP", "PHP", "Python"]


@pytest.fixture
def python_jobs():
    """The Python jobs among a feed of ten, newest first."""
    jobs = [create_job_aged(days, skills=[skill]) for days, skill in enumerate(SKILLS)]
    return [job for job in jobs if job.skills == ["Python"]]


@pytest.fixture
def python_is_common(monkeypatch):
    statistics = SearchStatistics({"python": 0.5}, recent_start_time=None)
    monkeypatch.setattr(
        "mithaq.jobs.search_statistics.read_search_statistics", lambda _: statistics
    )


@pytest.mark.usefixtures("python_is_common")
@pytest.mark.parametrize("row_count", [1, 4, 8, 100])
def test_common_word_pages_agree_for_any_window_size(
    guest_client, monkeypatch, python_jobs, row_count
):
    monkeypatch.setattr("mithaq.core.sparse_pagination.WINDOW_ROW_COUNT", row_count)

    assert get_feed_ids(guest_client, search="python", page_size=2) == get_ids(*python_jobs)


@pytest.mark.parametrize("job_count", [1, 4, 8, 100])
def test_rare_word_pages_agree_for_any_recent_job_count(
    guest_client, monkeypatch, python_jobs, job_count
):
    monkeypatch.setattr("mithaq.jobs.search_statistics.RECENT_JOB_COUNT", job_count)
    monkeypatch.setattr("mithaq.jobs.search_statistics.MIN_COMMON_WORD_FREQUENCY", 2)

    assert get_feed_ids(guest_client, search="python", page_size=2) == get_ids(*python_jobs)


@pytest.mark.usefixtures("python_is_common")
def test_search_with_a_rare_word_still_requires_the_common_word(guest_client):
    JobFactory(skills=["Celery"])
    job = JobFactory(skills=["Python", "Celery"])

    assert get_feed_ids(guest_client, search="python celery") == get_ids(job)


@pytest.mark.usefixtures("python_is_common")
def test_search_with_a_rare_word_applies_the_filters(guest_client):
    JobFactory(skills=["Celery"], currency="SAR")
    job = JobFactory(skills=["Celery"], currency="EGP")

    assert get_feed_ids(guest_client, search="celery", currency="EGP") == get_ids(job)


@pytest.mark.parametrize(
    ("filters", "expected_counts"),
    [({}, [1]), ({"currency": "SAR"}, [1]), ({"posted_within_days": 7}, [])],
)
def test_feed_prepares_only_plans_that_suit_all_values(guest_client, filters, expected_counts):
    guest_client.get("/jobs", filters)

    assert get_generic_plan_counts() == expected_counts


@pytest.mark.usefixtures("python_jobs")
def test_statistics_hold_the_frequencies_that_analyze_found():
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE jobs_job")

    assert get_search_statistics().term_frequencies["python"] == 0.5


def test_frequency_of_a_word_sums_the_terms_that_it_matches():
    frequencies = {"مبرمج": 0.01, "مبرمجين": 0.01, "مترجم": 0.01}
    statistics = SearchStatistics(frequencies, recent_start_time=None)

    assert statistics.find_rare_words("المبرمج والمترجم") == ["والمترجم"]
