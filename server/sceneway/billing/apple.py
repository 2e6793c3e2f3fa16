"""Offline verification of the App Store's signed transactions and V2 notifications."""

import base64
import uuid
from collections.abc import Collection
from dataclasses import replace
from datetime import datetime
from typing import TypeVar, cast

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import Field

from sceneway.billing.purchases import InvalidReceiptError, Purchase, get_plan
from sceneway.schemas import ApiModel

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# ValueError covers bad base64, bad DER, a wrong issuer and pydantic's errors.
VERIFICATION_ERRORS = (
    ValueError,
    TypeError,
    InvalidSignature,
    UnsupportedAlgorithm,
    jwt.PyJWTError,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedHeader(ApiModel):
    certificates: tuple[str, str, str] = Field(alias="x5c")


class SignedPayload(ApiModel):
    # pydantic reads Apple's millisecond timestamps as such.
    signed_date: datetime


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    transaction_id: str
    original_transaction_id: str
    purchase_date: datetime
    expires_date: datetime
    revocation_date: datetime | None = None
    app_account_token: uuid.UUID | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    is_in_billing_retry_period: bool = False
    grace_period_expires_date: datetime | None = None


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData = NotificationData()


Payload = TypeVar("Payload", bound=SignedPayload)


def apply_renewal_info(purchase: Purchase, renewal: RenewalInfo) -> Purchase:
    if purchase.is_refunded:
        return purchase
    if renewal.is_in_billing_retry_period:
        grace_end = renewal.grace_period_expires_date or purchase.period_end
        return replace(purchase, status="past_due", period_end=max(purchase.period_end, grace_end))
    return replace(purchase, status="active" if renewal.auto_renew_status else "canceled")


class AppleVerifier:
    def __init__(
        self, root_certificate: x509.Certificate, bundle_id: str, environments: Collection[str]
    ) -> None:
        self.root_certificate = root_certificate
        self.bundle_id = bundle_id
        self.environments = environments

    def verify_receipt(self, receipt: str) -> Purchase:
        transaction = self.decode_jws(receipt, Transaction)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"bundleId must be {self.bundle_id}.")
        if transaction.environment not in self.environments:
            raise InvalidReceiptError(f"environment {transaction.environment!r} is not accepted.")
        revocation_date = transaction.revocation_date
        return Purchase(
            store="apple",
            key=transaction.original_transaction_id,
            order_id=transaction.transaction_id,
            plan=get_plan(transaction.product_id),
            status="canceled" if revocation_date else "active",
            period_start=transaction.purchase_date,
            period_end=min(transaction.expires_date, revocation_date or transaction.expires_date),
            reported_at=transaction.signed_date,
            profile_id=transaction.app_account_token,
            is_refunded=revocation_date is not None,
            has_renewal_details=False,
        )

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        """Return `None` for a notification that is about no transaction, such as TEST."""
        notification = self.decode_jws(signed_payload, Notification)
        data = notification.data
        if data.signed_transaction_info is None:
            return None
        purchase = self.verify_receipt(data.signed_transaction_info)
        if data.signed_renewal_info is not None:
            renewal = self.decode_jws(data.signed_renewal_info, RenewalInfo)
            purchase = replace(apply_renewal_info(purchase, renewal), has_renewal_details=True)
        return replace(purchase, reported_at=notification.signed_date)

    def decode_jws(self, jws: str, payload_type: type[Payload]) -> Payload:
        try:
            header = SignedHeader.model_validate(jwt.get_unverified_header(jws))
            # The header's own root is ignored: only the pinned one is trusted.
            leaf, intermediate = (
                x509.load_der_x509_certificate(base64.b64decode(certificate))
                for certificate in header.certificates[:2]
            )
            intermediate.verify_directly_issued_by(self.root_certificate)
            leaf.verify_directly_issued_by(intermediate)
            intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
            leaf.extensions.get_extension_for_oid(LEAF_OID)
            key = jwt.Key.load(cast(EllipticCurvePublicKey, leaf.public_key()), "ES256")
            payload = payload_type.model_validate(jwt.decode(jws, key, ["ES256"]))
        except VERIFICATION_ERRORS as error:
            raise InvalidReceiptError("The JWS is malformed or not signed by Apple.") from error
        # A receipt outlives its certificate, so validity is judged at the time of signing.
        if not all(
            each.not_valid_before_utc <= payload.signed_date <= each.not_valid_after_utc
            for each in (leaf, intermediate, self.root_certificate)
        ):
            raise InvalidReceiptError("A certificate was not valid at signedDate.")
        return payload
