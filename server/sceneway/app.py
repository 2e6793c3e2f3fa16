"""The application factory."""

import logging

from apiflask import APIBlueprint, APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from sceneway import health
from sceneway.ai import routes as ai_routes
from sceneway.auth import account_routes
from sceneway.auth import routes as auth_routes
from sceneway.beats import routes as beat_routes
from sceneway.billing import routes as billing_routes
from sceneway.config import Settings
from sceneway.database import init_database
from sceneway.errors import register_error_handlers
from sceneway.jobs import init_celery
from sceneway.json_provider import JsonProvider
from sceneway.memos import routes as memo_routes
from sceneway.rate_limits import init_rate_limits
from sceneway.services import Services
from sceneway.sockets import create_socketio
from sceneway.sync import routes as sync_routes
from sceneway.sync.events import register_socket_handlers

BLUEPRINTS: list[APIBlueprint] = [
    health.blueprint,
    auth_routes.blueprint,
    account_routes.blueprint,
    billing_routes.blueprint,
    sync_routes.blueprint,
    beat_routes.blueprint,
    ai_routes.blueprint,
    memo_routes.blueprint,
]


def create_api() -> APIFlask:
    """Create the routes alone, which is all that the OpenAPI document needs."""
    app = APIFlask("sceneway", title="Sceneway API", version="1", spec_path=None, docs_path=None)
    app.openapi_version = "3.1.0"
    app.json = JsonProvider(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def create_app(
    settings: Settings, services: Services, *, use_message_queue: bool = True
) -> APIFlask:
    """Create the server. Socket.IO's test client needs `use_message_queue=False`."""
    # At INFO level httpx logs each URL, and Google's URLs hold purchase tokens.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    app = create_api()
    app.config["MAX_CONTENT_LENGTH"] = settings.max_request_bytes
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    init_database(app, settings.database_url)
    init_rate_limits(app, settings)
    init_celery(app, settings)
    register_socket_handlers(create_socketio(app, settings, use_message_queue=use_message_queue))
    return app
