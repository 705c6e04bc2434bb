from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from mithaq.core.money import CommissionSplit, split_commission


def test_split_commission_rounds_net_half_up():
    split = split_commission(Decimal("33.35"), Decimal("0.10"))

    assert split == CommissionSplit(net=Decimal("30.02"), commission=Decimal("3.33"))


@given(gross=st.decimals("0.01", "10000000", places=2), rate=st.decimals("0", "1", places=4))
def test_net_and_commission_sum_to_gross(gross, rate):
    split = split_commission(gross, rate)

    assert split.net + split.commission == gross
