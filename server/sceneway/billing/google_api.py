"""The three calls that billing makes to the Google Play Developer API."""

import time
import uuid
from collections.abc import Iterator
from datetime import datetime
from urllib.parse import quote

import httpx
import jwt
from pydantic import BaseModel, Field

from sceneway.billing.purchases import InvalidReceiptError, StoreUnavailableError
from sceneway.schemas import ApiModel

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TOKEN_LIFETIME_SECONDS = 3600
TOKEN_RENEWAL_MARGIN_SECONDS = 60
TIMEOUT_SECONDS = 8


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file."""

    client_email: str
    private_key: str = Field(repr=False)
    token_uri: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str = ""


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: uuid.UUID | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    start_time: datetime | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class VoidedPurchase(ApiModel):
    purchase_token: str
    order_id: str


class Pagination(ApiModel):
    next_page_token: str | None = None


class VoidedPurchasePage(ApiModel):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: Pagination = Pagination()


def encode_path_segment(text: str) -> str:
    # httpx would resolve a segment that is only dots.
    return quote(text, safe="") if text.strip(".") else text.replace(".", "%2E")


def require_success(response: httpx.Response) -> httpx.Response:
    if not response.is_success:
        raise StoreUnavailableError(f"Google answered with status {response.status_code}.")
    return response


class GooglePlayApi:
    def __init__(self, account: ServiceAccount, package_name: str, api_url: str = API_URL) -> None:
        self.account = account
        self.signing_key = jwt.Key.load(account.private_key, "RS256")
        self.client = httpx.Client(
            base_url=f"{api_url}/applications/{package_name}/purchases/", timeout=TIMEOUT_SECONDS
        )
        self.access_token = ""
        self.access_token_expiry = 0.0

    def get_subscription(self, purchase_token: str) -> SubscriptionPurchase:
        response = self.call("GET", f"subscriptionsv2/tokens/{encode_path_segment(purchase_token)}")
        # 400 and 404: forged, or another app's. 410: expired more than 60 days ago.
        if response.status_code in (400, 404, 410):
            raise InvalidReceiptError("Google does not know the purchase token.")
        return SubscriptionPurchase.model_validate_json(require_success(response).content)

    def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        token = encode_path_segment(purchase_token)
        require_success(self.call("POST", f"subscriptions/{product_id}/tokens/{token}:acknowledge"))

    def list_voided_purchases(self) -> Iterator[VoidedPurchase]:
        """Yield the orders refunded or charged back in the last 30 days."""
        # type=1 includes subscriptions.
        parameters = {"type": "1"}
        while True:
            response = require_success(self.call("GET", "voidedpurchases", parameters))
            page = VoidedPurchasePage.model_validate_json(response.content)
            yield from page.voided_purchases
            if page.token_pagination.next_page_token is None:
                return
            parameters["token"] = page.token_pagination.next_page_token

    def call(
        self, method: str, path: str, parameters: dict[str, str] | None = None
    ) -> httpx.Response:
        try:
            headers = {"Authorization": f"Bearer {self.get_access_token()}"}
            body: dict[str, str] | None = {} if method == "POST" else None
            return self.client.request(method, path, params=parameters, headers=headers, json=body)
        except httpx.RequestError as error:
            raise StoreUnavailableError("Google did not respond.") from error

    def get_access_token(self) -> str:
        now = int(time.time())
        if now >= self.access_token_expiry - TOKEN_RENEWAL_MARGIN_SECONDS:
            claims = {
                "iss": self.account.client_email,
                "scope": OAUTH_SCOPE,
                "aud": self.account.token_uri,
                "iat": now,
                "exp": now + TOKEN_LIFETIME_SECONDS,
            }
            form = {
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": jwt.encode(claims, self.signing_key, "RS256"),
            }
            grant = require_success(self.client.post(self.account.token_uri, data=form)).json()
            self.access_token = grant["access_token"]
            self.access_token_expiry = now + grant["expires_in"]
        return self.access_token
