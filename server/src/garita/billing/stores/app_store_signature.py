"""Verification of the JWS documents that the App Store signs."""

from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, Base64Bytes, ConfigDict, Field, ValidationError

from garita.billing.errors import InvalidReceiptError
from garita.billing.stores.payload import StorePayload

# Apple marks the receipt-signing certificate and its issuer with these extensions. Without the
# check, any developer certificate under Apple's root could sign a receipt.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CHAIN_LENGTH = 3


class SignedPayload(StorePayload):
    model_config = ConfigDict(val_temporal_unit="milliseconds")

    signed_date: AwareDatetime


class SignatureHeader(StorePayload):
    certificates: Annotated[
        list[Base64Bytes], Field(alias="x5c", min_length=CHAIN_LENGTH, max_length=CHAIN_LENGTH)
    ]


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def decode_signed_payload(
    token: str, payload_type: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    """Return the payload of `token` if its chain led to `root_certificate` when it was signed."""
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        public_key = _verify_chain(
            SignatureHeader.model_validate(unverified["header"]),
            SignedPayload.model_validate(unverified["payload"]),
            root_certificate,
        )
        return payload_type.model_validate(jwt.decode(token, public_key))
    except ValidationError as error:
        field_names = [".".join(map(str, item["loc"])) for item in error.errors()]
        raise InvalidReceiptError(f"signed payload has invalid fields {field_names}") from error
    except (
        jwt.PyJWTError,
        verification.VerificationError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        UnsupportedAlgorithm,
        ValueError,
    ) as error:
        raise InvalidReceiptError(f"signature verification failed: {error!r}") from error


def _verify_chain(
    header: SignatureHeader, payload: SignedPayload, root_certificate: x509.Certificate
) -> jwt.Key:
    # The third certificate is the sender's claim of a root, and is never trusted.
    leaf, intermediate = map(x509.load_der_x509_certificate, header.certificates[:2])
    chain_verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root_certificate]))
        .time(payload.signed_date)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    verified_chain = chain_verifier.verify(leaf, [intermediate]).chain
    verified_chain[0].extensions.get_extension_for_oid(LEAF_OID)
    verified_chain[1].extensions.get_extension_for_oid(INTERMEDIATE_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError(f"leaf key must be an EC key, got {type(public_key).__name__}")
    return jwt.Key.load(public_key, "ES256")
