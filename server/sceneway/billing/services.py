from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import jwt
from cryptography import x509

from sceneway.billing.apple import AppleVerifier
from sceneway.billing.google import GoogleVerifier
from sceneway.billing.google_api import GooglePlayApi, ServiceAccount
from sceneway.billing.purchases import ReceiptVerifier, Store
from sceneway.billing.settings import BillingSettings
from sceneway.errors import ConfigurationError


@dataclass(frozen=True)
class BillingServices:
    # A store without its setting has no entry.
    verifiers: Mapping[Store, ReceiptVerifier]


def create_apple_verifier(settings: BillingSettings, path: Path) -> AppleVerifier:
    try:
        root_certificate = x509.load_der_x509_certificate(path.read_bytes())
    except ValueError:
        raise ConfigurationError("APPLE_ROOT_CERTIFICATE_PATH must be a DER certificate.") from None
    return AppleVerifier(root_certificate, settings.application_id, settings.apple_environments)


def create_google_verifier(settings: BillingSettings, path: Path) -> GoogleVerifier:
    try:
        account = ServiceAccount.model_validate_json(path.read_bytes())
        return GoogleVerifier(GooglePlayApi(account, settings.application_id))
    except (ValueError, jwt.InvalidKeyError):
        raise ConfigurationError("GOOGLE_SERVICE_ACCOUNT_PATH must be a JSON key file.") from None


def create_configured_verifiers(settings: BillingSettings) -> dict[Store, ReceiptVerifier]:
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.apple_root_certificate_path is not None:
        verifiers["apple"] = create_apple_verifier(settings, settings.apple_root_certificate_path)
    if settings.google_service_account_path is not None:
        verifiers["google"] = create_google_verifier(settings, settings.google_service_account_path)
    return verifiers


def create_billing_services(settings: BillingSettings) -> BillingServices:
    """Build the real services, or raise `ConfigurationError` naming a missing setting."""
    verifiers = create_configured_verifiers(settings)
    if not verifiers:
        raise ConfigurationError(
            "APPLE_ROOT_CERTIFICATE_PATH or GOOGLE_SERVICE_ACCOUNT_PATH is required."
        )
    return BillingServices(verifiers)
