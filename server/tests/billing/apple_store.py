"""A certificate chain shaped like Apple's, which signs transactions and notifications."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from sceneway.clock import get_current_time

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def create_certificate(name, key, issuer_name, issuer_key, oid=None):
    now = get_current_time()
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=400))
        .not_valid_after(now + timedelta(days=400))
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384())


class AppleStore:
    def __init__(self, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        self.start_time = get_current_time()
        root_key = ec.generate_private_key(ec.SECP384R1())
        issuer_key = ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.chain = [
            create_certificate("Leaf", self.leaf_key, "Intermediate", issuer_key, leaf_oid),
            create_certificate("Intermediate", issuer_key, "Root", root_key, intermediate_oid),
            create_certificate("Root", root_key, "Root", root_key),
        ]

    def write_root_certificate(self, directory):
        path = directory / "root.cer"
        path.write_bytes(self.chain[2].public_bytes(Encoding.DER))
        return path

    def get_timestamp(self, day_offset):
        """Return Apple's form, milliseconds, of a time relative to the store's creation."""
        return int((self.start_time + timedelta(days=day_offset)).timestamp() * 1000)

    def sign_payload(self, payload):
        x5c = [base64.b64encode(each.public_bytes(Encoding.DER)).decode() for each in self.chain]
        return jwt.encode(payload, jwt.Key.load(self.leaf_key, "ES256"), "ES256", {"x5c": x5c})

    def sign_transaction(self, **fields):
        return self.sign_payload(
            {
                "bundleId": "app.sceneway",
                "environment": "Production",
                "productId": "app.sceneway.pro.monthly",
                "transactionId": "2000000001",
                "originalTransactionId": "2000000001",
                "purchaseDate": self.get_timestamp(-10),
                "signedDate": self.get_timestamp(-10),
                "expiresDate": self.get_timestamp(20),
                **fields,
            }
        )

    def sign_notification(self, day_offset, transaction=None, renewal=None):
        signed_date = {"signedDate": self.get_timestamp(day_offset)}
        data = {
            "signedTransactionInfo": self.sign_transaction(**signed_date, **(transaction or {})),
            "signedRenewalInfo": self.sign_payload(
                {"autoRenewStatus": 1, **signed_date, **(renewal or {})}
            ),
        }
        return self.sign_payload({"data": data, **signed_date})
