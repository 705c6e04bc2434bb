import pytest
from celery import current_app

from mithaq.accounts.services.codes import deliver_code
from mithaq.escrow.tasks.payments import check_due_payments, send_due_refunds
from mithaq.wallet.tasks import send_withdrawal


def get_queue_name(task):
    return current_app.amqp.router.route({}, task.name)["queue"].name


@pytest.mark.parametrize("task", [send_withdrawal, check_due_payments, send_due_refunds])
def test_provider_call_does_not_share_the_queue_of_sign_in_codes(task):
    assert (get_queue_name(task), get_queue_name(deliver_code)) == ("bulk", "celery")
