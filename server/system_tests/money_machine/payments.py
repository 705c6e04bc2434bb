"""Money that enters by card and leaves by withdrawal."""

from decimal import Decimal

from hypothesis import strategies as st
from hypothesis.stateful import initialize

from dev.backends.payout import FAILING_SUFFIX
from dev.fake_gateway.cards import FakeCard
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES
from mithaq.escrow.errors import PaymentInFlightError
from mithaq.escrow.models import Payment
from mithaq.escrow.services.status_checks import cancel_payment
from mithaq.escrow.tests.builders import pay_funding, pay_hire
from mithaq.ledger.models import Wallet
from mithaq.proposals.tests.factories import HourlyProposalFactory, ProposalFactory
from mithaq.wallet.selectors import get_withdrawal_options
from mithaq.wallet.tests.factories import IBAN, PayoutMethodFactory, withdraw_amount
from system_tests.money_machine.base import CURRENCIES, BaseMoneyMachine, register_step

MAX_ONGOING_CONTRACTS = 4
APPROVED_CARDS = [FakeCard.VISA_APPROVED, FakeCard.REFUND_REFUSED]
cards = st.sampled_from(
    [
        *APPROVED_CARDS * 2,
        FakeCard.MADA_DECLINED,
        FakeCard.TIMEOUT_THEN_SUCCESS,
        FakeCard.TIMEOUT_THEN_FAILURE,
        FakeCard.SUCCESS_AFTER_EXPIRY,
    ]
)
# The filter also rejects Hypothesis's first, all-minimal example, which repeats a single step.
amounts = st.one_of(
    st.decimals(min_value=0, max_value=100_000, places=2),
    st.sampled_from(["333.35", "100.01", "999.99", "0.01"]).map(Decimal),
).filter(lambda amount: amount > 0)
currencies = st.sampled_from(CURRENCIES)


def select_card(card, currency):
    """Mada pays SAR only."""
    is_unavailable = card == FakeCard.MADA_DECLINED and currency != "SAR"
    return FakeCard.TIMEOUT_THEN_FAILURE if is_unavailable else card


def start_payment(name, pay):
    try:
        return f"{name} {pay().status}"
    except PaymentInFlightError:
        return "payment refused as in flight"


class PaymentSteps(BaseMoneyMachine):
    def load_offers(self):
        super().load_offers()
        ongoing_count = sum(item.status in ONGOING_CONTRACT_STATUSES for item in self.contracts)
        if ongoing_count < MAX_ONGOING_CONTRACTS:
            self.add_offer("proposal.hire", self.employer, self.freelancer)
        for payment in Payment.objects.filter(status="initiated").order_by("created_at"):
            self.add_offer("payment.cancel", self.employer, payment)
        for contract in self.contracts:
            if contract.status == "awaiting_payment":
                self.add_offer("contract.retry_hire", self.employer, contract)
        for wallet in Wallet.objects.select_related("user").order_by("created_at", "user__email"):
            options = get_withdrawal_options(user=wallet.user, currency=wallet.currency)
            if not options.blockers:
                self.add_offer("wallet.withdraw", wallet.user, options)

    @initialize(amount=amounts, currency=currencies, card=st.sampled_from(APPROVED_CARDS))
    def create_marketplace(self, amount, currency, card):
        for user in self.parties:
            for number in (IBAN, IBAN[:-4] + FAILING_SUFFIX):
                PayoutMethodFactory(user=user, number=number)
        for is_hourly in (False, True):
            self.hire_freelancer(self.employer, self.freelancer, is_hourly, amount, currency, card)
            self.reload_state()

    @register_step(
        "proposal.hire",
        weight=3,
        is_hourly=st.booleans(),
        amount=amounts,
        currency=currencies,
        card=cards,
    )
    def hire_freelancer(self, employer, freelancer, is_hourly, amount, currency, card):
        fields = {"job__employer": employer, "job__currency": currency, "freelancer": freelancer}
        if is_hourly:
            proposal = HourlyProposalFactory(hourly_rate=amount, weekly_limit_hours=6, **fields)
        else:
            proposal = ProposalFactory(
                amount=amount + 300, first_milestone__amount=amount, **fields
            )
        return start_payment("hire", lambda: pay_hire(proposal, select_card(card, currency)))

    @register_step("contract.retry_hire", weight=3, card=st.sampled_from(APPROVED_CARDS))
    def retry_hire(self, user, contract, card):
        return start_payment("hire", lambda: pay_hire(contract.proposal, card))

    @register_step("milestone.fund", weight=3, card=cards)
    def fund_milestone(self, user, milestone, card):
        card = select_card(card, milestone.contract.currency)
        return start_payment("funding", lambda: pay_funding(milestone.contract, milestone, card))

    @register_step("contract.top_up", weight=4, card=cards)
    def top_up_escrow(self, user, contract, card):
        card = select_card(card, contract.currency)
        return start_payment("top-up", lambda: pay_funding(contract, None, card))

    @register_step("payment.cancel", weight=2)
    def cancel_payment(self, user, payment):
        cancel_payment(payment_id=payment.id)

    @register_step(
        "wallet.withdraw", weight=3, is_failing=st.booleans(), is_whole_balance=st.booleans()
    )
    def withdraw_money(self, user, options, is_failing, is_whole_balance):
        methods = options.payout_methods
        [method] = [item for item in methods if (item.last_digits == FAILING_SUFFIX) == is_failing]
        amount = options.available_amount if is_whole_balance else options.minimum_amount
        withdraw_amount(method, amount, options.currency)
