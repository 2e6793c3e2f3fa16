"""A loopback server with the documented shapes of Google's token and purchases endpoints."""

import threading
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives import serialization
from flask import Flask, abort, request
from werkzeug.serving import make_server

from sceneway.billing.google_api import GooglePlayApi, ServiceAccount
from sceneway.clock import get_current_time

PURCHASES_PATH = "/applications/app.sceneway/purchases"


class GoogleStore:
    def __init__(self, private_key):
        self.private_key = private_key
        self.start_time = get_current_time()
        self.subscriptions = {}
        self.voided_purchases = []
        self.failing_endpoints = set()
        self.requested_endpoints = []
        app = Flask(__name__)
        app.before_request(self.check_request)
        app.post("/token")(self.grant_token)
        app.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(self.get_subscription)
        app.post(f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge")(
            self.acknowledge_subscription
        )
        app.get(f"{PURCHASES_PATH}/voidedpurchases")(self.list_voided_purchases)
        self.server = make_server("127.0.0.1", 0, app)
        self.url = f"http://127.0.0.1:{self.server.port}"
        threading.Thread(target=self.server.serve_forever, args=(0.01,), daemon=True).start()

    def stop_server(self):
        self.server.shutdown()
        self.server.server_close()

    def create_api(self, package_name="app.sceneway"):
        pem = self.private_key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
        account = ServiceAccount(
            client_email="billing@sceneway.test", private_key=pem, token_uri=f"{self.url}/token"
        )
        return GooglePlayApi(account, package_name, self.url)

    def set_subscription(self, token, state="ACTIVE", expiry_day=30, order_id="GPA.1", **fields):
        item = {
            "productId": "app.sceneway.pro.yearly",
            "expiryTime": (self.start_time + timedelta(days=expiry_day)).isoformat(),
            "latestSuccessfulOrderId": order_id,
        }
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "startTime": self.start_time.isoformat(),
            "lineItems": [item],
            **fields,
        }

    def is_acknowledged(self, token):
        return self.subscriptions[token]["acknowledgementState"].endswith("_ACKNOWLEDGED")

    def check_request(self):
        self.requested_endpoints.append(request.endpoint)
        if request.endpoint in self.failing_endpoints:
            abort(503)
        if request.path != "/token" and request.headers.get("Authorization") != "Bearer granted":
            abort(401)

    def grant_token(self):
        key = jwt.Key.load(self.private_key.public_key(), "RS256")
        claims = jwt.decode(request.form["assertion"], key, ["RS256"], audience=request.url)
        assert request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return {"access_token": "granted", "expires_in": 3599, "token_type": "Bearer"}

    def get_subscription(self, token):
        return self.subscriptions.get(token) or abort(400)

    def acknowledge_subscription(self, product_id, token):
        subscription = self.subscriptions[token]
        assert product_id == subscription["lineItems"][0]["productId"]
        subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return "", 204

    def list_voided_purchases(self):
        """Serve one purchase per page."""
        index = int(request.args.get("token", 0))
        if request.args.get("type") != "1" or index == len(self.voided_purchases):
            return {}
        return {
            "voidedPurchases": [self.voided_purchases[index]],
            "tokenPagination": {"nextPageToken": str(index + 1)},
        }
