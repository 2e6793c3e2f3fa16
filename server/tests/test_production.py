import subprocess
import sys

import pytest

from dev.databases import SERVER_DIRECTORY
from sceneway.billing.services import create_billing_services
from sceneway.errors import ConfigurationError
from sceneway.production import load_production_settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/sceneway",
    "REDIS_URL": "redis://127.0.0.1/0",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "PUBLIC_URL": "https://api.sceneway.test",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_USERNAME": "sceneway",
    "MAIL_FROM": "sign-in@sceneway.test",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "secret"),
        ("PUBLIC_URL", "http://api.sceneway.test"),
        ("SMTP_SECURITY", "none"),
        ("PASSWORD_LIMIT_PER_CLIENT", "often"),
        ("AI_PRO_RATE_LIMIT", "often"),
        ("APPLE_ROOT_CERTIFICATE_PATH", "missing.cer"),
    ],
)
def test_error_names_the_missing_or_unsafe_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name):
        load_production_settings()


def test_apple_environments_are_comma_separated(monkeypatch):
    monkeypatch.setenv("APPLE_ENVIRONMENTS", "Production, Sandbox")

    assert load_production_settings().apple_environments == {"Production", "Sandbox"}


def test_at_least_one_store_is_required():
    with pytest.raises(ConfigurationError, match="GOOGLE_SERVICE_ACCOUNT_PATH is required"):
        create_billing_services(load_production_settings())


@pytest.mark.parametrize("name", ["APPLE_ROOT_CERTIFICATE_PATH", "GOOGLE_SERVICE_ACCOUNT_PATH"])
def test_store_file_in_the_wrong_format_is_refused(monkeypatch, tmp_path, name):
    (tmp_path / "file").write_text("{}")
    monkeypatch.setenv(name, str(tmp_path / "file"))

    with pytest.raises(ConfigurationError, match=name):
        create_billing_services(load_production_settings())


def test_production_code_imports_no_dev_module():
    program = "import sys, sceneway.production; print('dev' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", program], cwd=SERVER_DIRECTORY)

    assert output.strip() == b"False"
