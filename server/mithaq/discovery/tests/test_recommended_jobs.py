import pytest

from mithaq.jobs.tests.factories import JobFactory
from mithaq.profiles.services.profile import update_profile
from mithaq.profiles.skills import CATALOG


def set_skills(user, *skills):
    update_profile(user=user, headline="مستقلة", skills=list(skills))


def list_ids(client, **filters):
    return [card["id"] for card in client.get("/jobs/recommended", filters).json()["results"]]


def test_job_needs_all_words_of_any_one_skill(user_client, user):
    set_skills(user, "React Native", "Django")
    jobs = [JobFactory(skills=[skill]) for skill in ("django", "React Native", "React")]

    assert list_ids(user_client) == [str(jobs[1].id), str(jobs[0].id)]


def test_catalog_skill_matches_in_the_other_language(user_client, user):
    skill = next(skill for skill in CATALOG if skill.name_ar != skill.name_en)
    set_skills(user, skill.name_en)
    job = JobFactory(skills=[skill.name_ar])

    assert list_ids(user_client) == [str(job.id)]


def test_feed_filters_apply(user_client, user):
    set_skills(user, "Django")
    JobFactory(skills=["Django"])
    hourly_job = JobFactory(skills=["Django"], budget_type="hourly")

    assert list_ids(user_client, budget_type="hourly") == [str(hourly_job.id)]


def test_own_job_is_left_out(user_client, user):
    set_skills(user, "Django")
    JobFactory(skills=["Django"], employer=user)

    assert list_ids(user_client) == []


@pytest.mark.parametrize("skills", [[], ["!!"]])
def test_user_without_a_searchable_skill_gets_no_jobs(user_client, user, skills):
    set_skills(user, *skills)
    JobFactory()

    assert list_ids(user_client) == []
