from datetime import datetime

from apiflask import APIBlueprint
from pydantic import Field

from sceneway.auth.guards import get_current_profile, require_profile
from sceneway.auth.schemas import ProfileResponse, serialize_profile
from sceneway.billing.apple import AppleVerifier
from sceneway.billing.purchases import Plan, Status, Store, StoreUnavailableError
from sceneway.billing.subscriptions import claim_purchase, find_latest_subscription, record_purchase
from sceneway.billing.tasks import refresh_google_subscription
from sceneway.context import get_services, get_settings
from sceneway.database import get_session
from sceneway.rate_limits import enforce_rate_limit
from sceneway.schemas import ApiModel

MAX_RECEIPT_LENGTH = 16_384

blueprint = APIBlueprint("billing", __name__, url_prefix="/billing")


class ReceiptRequest(ApiModel):
    store: Store
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class AppleNotificationRequest(ApiModel):
    signed_payload: str = Field(max_length=4 * MAX_RECEIPT_LENGTH)


class SubscriptionSummary(ApiModel):
    store: Store
    plan: Plan
    status: Status
    current_period_end: datetime


class SubscriptionResponse(ApiModel):
    subscription: SubscriptionSummary | None


@blueprint.post("/verify")
@require_profile
@blueprint.input(ReceiptRequest, arg_name="body")
@blueprint.output(ProfileResponse)
@blueprint.doc(responses=[409, 429, 503])
def verify_receipt(body: ReceiptRequest) -> ProfileResponse:
    """Grant Pro for a store receipt. Repeating the request is safe."""
    profile = get_current_profile()
    enforce_rate_limit(get_settings().receipt_limit_per_profile, "receipt", str(profile.id))
    verifier = get_services().billing.verifiers.get(body.store)
    if verifier is None:
        raise StoreUnavailableError(f"The {body.store} store is not configured.")
    session = get_session()
    # Return the connection to the pool while the store responds.
    session.commit()
    purchase = verifier.verify_receipt(body.receipt)
    claim_purchase(session, purchase, profile.id)
    if purchase.needs_acknowledgement:
        refresh_google_subscription.delay(purchase.key)
    session.refresh(profile)
    return serialize_profile(profile)


@blueprint.get("/subscription")
@require_profile
@blueprint.output(SubscriptionResponse)
def get_subscription() -> SubscriptionResponse:
    """Return the profile's subscription that ends last."""
    subscription = find_latest_subscription(get_session(), get_current_profile().id)
    return SubscriptionResponse.model_validate({"subscription": subscription})


@blueprint.post("/apple/notifications")
@blueprint.input(AppleNotificationRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[503])
def receive_apple_notification(body: AppleNotificationRequest) -> str:
    """Receive an App Store Server Notification V2. Its signature authenticates it."""
    verifier = get_services().billing.verifiers.get("apple")
    if not isinstance(verifier, AppleVerifier):
        raise StoreUnavailableError("The apple store is not configured.")
    purchase = verifier.verify_notification(body.signed_payload)
    if purchase is not None:
        session = get_session()
        record_purchase(session, purchase)
        session.commit()
    return ""
