"""The stores and the products that Garita sells in them."""

from enum import StrEnum


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


# Must match the products in both stores and PRODUCT_IDS in the app.
PLANS_BY_PRODUCT_ID = {
    "garita.premium.monthly": Plan.MONTHLY,
    "garita.premium.yearly": Plan.YEARLY,
}
PRODUCT_IDS_BY_PLAN = {plan: product_id for product_id, plan in PLANS_BY_PRODUCT_ID.items()}
