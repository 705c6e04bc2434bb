from decimal import Decimal

import pytest

from mithaq.proposals.tests.factories import ProposalFactory


@pytest.mark.parametrize(
    ("body", "expected_net", "expected_commission"),
    [
        ({"milestone_amounts": ["300", "300"]}, "540.00", "60.00"),
        ({"milestone_amounts": ["٣٠٠", " 1 500 "]}, "1620.00", "180.00"),
        ({"hourly_rate": "100", "weekly_limit_hours": 10}, "900.00", "100.00"),
        ({}, "0.00", "0.00"),
    ],
)
def test_preview_splits_the_gross(create_client, user, body, expected_net, expected_commission):
    earnings = create_client(user).post("/proposals/preview", body).json()

    assert (earnings["net"], earnings["commission"]) == (expected_net, expected_commission)


def test_preview_rounds_each_milestone_separately(create_client, user):
    body = {"milestone_amounts": ["33.35", "33.35"]}

    earnings = create_client(user).post("/proposals/preview", body).json()

    assert earnings["net"] == "60.04"


def test_preview_of_an_edit_uses_the_stored_rate(create_client, user, settings):
    proposal = ProposalFactory(freelancer=user)
    settings.COMMISSION_RATE = Decimal("0.12")
    body = {"milestone_amounts": ["600"], "proposal_id": proposal.id}

    earnings = create_client(user).post("/proposals/preview", body).json()

    assert earnings["net"] == "540.00"
