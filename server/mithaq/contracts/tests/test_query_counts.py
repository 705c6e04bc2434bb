"""The counts include savepoints and exclude authentication."""

from mithaq.core.tests.support import count_queries


def test_detail_query_count(contract, employer_client):
    assert count_queries(lambda: employer_client.get(f"/contracts/{contract.id}")) == 4


def test_submission_query_count(milestone, freelancer_client):
    path = f"/milestones/{milestone.id}/submit"

    assert count_queries(lambda: freelancer_client.post(path, {"note": "تم"})) == 19


def test_amendment_query_count(milestone, employer_client):
    path = f"/milestones/{milestone.id}/request-cancellation"

    assert count_queries(lambda: employer_client.post(path, {"reason": "تغيّرت الخطة"})) == 13
