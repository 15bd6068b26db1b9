"""Signs App Store documents with a generated chain that has the shape of Apple's."""

import base64
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

BUNDLE_ID = "com.example.garita"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"
APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
CERTIFICATE_START = datetime(2020, 1, 1, tzinfo=UTC)
CERTIFICATE_END = datetime(2100, 1, 1, tzinfo=UTC)


def create_certificate(name, key, issuer_name, issuer_key, *, is_ca, oid=None, end=CERTIFICATE_END):
    key_usage = x509.KeyUsage(
        digital_signature=not is_ca,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(CERTIFICATE_START)
        .not_valid_after(end)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if oid is not None:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384())


class AppStoreSigner:
    def __init__(
        self,
        *,
        leaf_oid=APPLE_LEAF_OID,
        intermediate_oid=APPLE_INTERMEDIATE_OID,
        is_intermediate_ca=True,
        leaf_end=CERTIFICATE_END,
    ):
        root_key = ec.generate_private_key(ec.SECP384R1())
        issuer_key = ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.root = create_certificate("Root", root_key, "Root", root_key, is_ca=True)
        intermediate = create_certificate(
            "Issuer", issuer_key, "Root", root_key, is_ca=is_intermediate_ca, oid=intermediate_oid
        )
        leaf = create_certificate(
            "Leaf", self.leaf_key, "Issuer", issuer_key, is_ca=False, oid=leaf_oid, end=leaf_end
        )
        self.encoded_chain = [
            base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in (leaf, intermediate, self.root)
        ]

    def sign_payload(self, payload):
        """Sign `payload`, with datetimes as epoch milliseconds and None values left out."""
        claims = {
            name: round(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in payload.items()
            if value is not None
        }
        signing_key = jwt.Key.load(self.leaf_key, "ES256")
        return jwt.encode(claims, signing_key, headers={"x5c": self.encoded_chain})

    def sign_transaction(self, purchase_date, **fields):
        """Sign a 30-day period that starts at `purchase_date`. `fields` use Apple's names."""
        return self.sign_payload(
            {
                "originalTransactionId": "1000",
                "bundleId": BUNDLE_ID,
                "productId": "garita.premium.monthly",
                "environment": "Production",
                "type": "Auto-Renewable Subscription",
                "purchaseDate": purchase_date,
                "expiresDate": purchase_date + timedelta(days=30),
                "signedDate": purchase_date,
                **fields,
            }
        )

    def sign_notification(self, notification_type, signed_date, signed_transaction, **renewal):
        signed_renewal = self.sign_payload(
            {"autoRenewStatus": 1, "signedDate": signed_date, **renewal}
        )
        return self.sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid4()),
                "version": "2.0",
                "signedDate": signed_date,
                "data": {
                    "bundleId": BUNDLE_ID,
                    "environment": "Production",
                    "signedTransactionInfo": signed_transaction,
                    "signedRenewalInfo": signed_renewal,
                },
            }
        )
