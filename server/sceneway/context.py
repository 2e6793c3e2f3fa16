"""Typed access to what `create_app` was given."""

from flask import current_app

from sceneway.config import Settings
from sceneway.services import Services


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
