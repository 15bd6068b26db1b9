from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
from hypothesis import given
from hypothesis import strategies as st

from garita.billing.errors import InvalidReceiptError
from garita.billing.products import Plan, Store
from garita.billing.stores.app_store import AppStoreVerifier
from garita.billing.verifier import SubscriptionState
from tests.billing.app_store_signer import BUNDLE_ID, AppStoreSigner

PURCHASE_DATE = datetime(2026, 3, 1, 12, tzinfo=UTC)
SIGNER = AppStoreSigner()
VERIFIER = AppStoreVerifier(BUNDLE_ID, SIGNER.root)
VALID_TRANSACTION = SIGNER.sign_transaction(PURCHASE_DATE)

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values, max_size=3),
    max_leaves=4,
)


def test_verify_transaction_returns_state():
    account_id = uuid4()
    transaction = SIGNER.sign_transaction(
        PURCHASE_DATE, productId="garita.premium.yearly", appAccountToken=str(account_id)
    )

    assert VERIFIER.verify_transaction(transaction) == SubscriptionState(
        store=Store.APP_STORE,
        external_id="1000",
        plan=Plan.YEARLY,
        account_id=account_id,
        started_at=PURCHASE_DATE,
        expires_at=PURCHASE_DATE + timedelta(days=30),
        observed_at=PURCHASE_DATE,
    )


def test_verify_transaction_accepts_sandbox():
    transaction = SIGNER.sign_transaction(PURCHASE_DATE, environment="Sandbox")

    assert VERIFIER.verify_transaction(transaction).plan is Plan.MONTHLY


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("bundleId", "com.example.other"),
        ("productId", "garita.other"),
        ("environment", "Xcode"),
        ("environment", "LocalTesting"),
        ("expiresDate", None),
    ],
)
def test_verify_transaction_rejects_field(field_name, value):
    transaction = SIGNER.sign_transaction(PURCHASE_DATE, **{field_name: value})

    with pytest.raises(InvalidReceiptError, match=field_name):
        VERIFIER.verify_transaction(transaction)


def test_verify_transaction_rejects_chain_of_another_root():
    with pytest.raises(InvalidReceiptError, match="VerificationError"):
        VERIFIER.verify_transaction(AppStoreSigner().sign_transaction(PURCHASE_DATE))


@pytest.mark.parametrize(
    ("chain_options", "expected_cause"),
    [
        ({"leaf_oid": None}, "ExtensionNotFound"),
        ({"intermediate_oid": None}, "ExtensionNotFound"),
        ({"is_intermediate_ca": False}, "VerificationError"),
        ({"leaf_end": PURCHASE_DATE - timedelta(days=1)}, "VerificationError"),
    ],
)
def test_verify_transaction_rejects_defective_chain(chain_options, expected_cause):
    signer = AppStoreSigner(**chain_options)
    verifier = AppStoreVerifier(BUNDLE_ID, signer.root)

    with pytest.raises(InvalidReceiptError, match=expected_cause):
        verifier.verify_transaction(signer.sign_transaction(PURCHASE_DATE))


def test_verify_transaction_accepts_leaf_that_expired_after_signing():
    signer = AppStoreSigner(leaf_end=PURCHASE_DATE + timedelta(days=1))
    verifier = AppStoreVerifier(BUNDLE_ID, signer.root)

    assert verifier.verify_transaction(signer.sign_transaction(PURCHASE_DATE)).external_id == "1000"


def test_verify_transaction_rejects_modified_payload():
    header, _, signature = VALID_TRANSACTION.split(".")
    other_payload = SIGNER.sign_transaction(PURCHASE_DATE + timedelta(days=900)).split(".")[1]

    with pytest.raises(InvalidReceiptError, match="InvalidSignatureError"):
        VERIFIER.verify_transaction(f"{header}.{other_payload}.{signature}")


def test_verify_transaction_rejects_unsigned_token():
    claims = jwt.decode(VALID_TRANSACTION, options={"verify_signature": False})
    token = jwt.encode(claims, None, "none", headers={"x5c": SIGNER.encoded_chain})

    with pytest.raises(InvalidReceiptError, match="InvalidAlgorithmError"):
        VERIFIER.verify_transaction(token)


@given(st.text())
def test_verify_transaction_rejects_arbitrary_text(text):
    with pytest.raises(InvalidReceiptError):
        VERIFIER.verify_transaction(text)


@given(chain=JSON_VALUES | st.just(SIGNER.encoded_chain), signed_date=JSON_VALUES)
def test_verify_transaction_rejects_arbitrary_chain_and_date(chain, signed_date):
    token = jwt.encode({"signedDate": signed_date}, None, "none", headers={"x5c": chain})

    with pytest.raises(InvalidReceiptError):
        VERIFIER.verify_transaction(token)


def test_verify_notification_rejects_nested_transaction_of_another_root():
    transaction = AppStoreSigner().sign_transaction(PURCHASE_DATE)
    notification = SIGNER.sign_notification("DID_RENEW", PURCHASE_DATE, transaction)

    with pytest.raises(InvalidReceiptError, match="VerificationError"):
        VERIFIER.verify_notification(notification)


@pytest.mark.parametrize(
    "fields",
    [
        {"notificationType": "TEST", "data": {"bundleId": BUNDLE_ID}},
        {"notificationType": "RENEWAL_EXTENSION", "summary": {"succeededCount": 5}},
    ],
)
def test_verify_notification_returns_none_without_transaction(fields):
    notification = SIGNER.sign_payload({"signedDate": PURCHASE_DATE, **fields})

    assert VERIFIER.verify_notification(notification) is None
