from decimal import ROUND_HALF_UP, Decimal

PERCENT_STEP = Decimal("0.01")


def calculate_change_pct(start_price: Decimal, end_price: Decimal) -> Decimal:
    """Return the percentage change with two decimals, and never a negative zero."""
    change_pct = ((end_price - start_price) * 100 / start_price).quantize(
        PERCENT_STEP, ROUND_HALF_UP
    )
    return abs(change_pct) if change_pct.is_zero() else change_pct
