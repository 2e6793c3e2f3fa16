from apiflask import APIFlask
from flask_cors import CORS

from dev import routes
from dev.ai import create_dev_ai_services
from dev.billing import create_dev_billing_services
from dev.memos import create_dev_memo_services
from dev.settings import load_dev_settings
from sceneway.app import create_app
from sceneway.config import Settings
from sceneway.services import Services

LOOPBACK_ORIGIN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


def create_dev_services(settings: Settings) -> Services:
    return Services(
        ai=create_dev_ai_services(settings),
        billing=create_dev_billing_services(settings),
        memos=create_dev_memo_services(settings),
    )


def create_dev_app() -> APIFlask:
    settings = load_dev_settings()
    app = create_app(settings, create_dev_services(settings))
    app.register_blueprint(routes.blueprint)
    # The preview runs in a browser, on another port. Phones need no CORS.
    CORS(app, origins=LOOPBACK_ORIGIN, expose_headers=["Retry-After"], max_age=600)
    return app
