import pytest

from tests.auth.requests import sign_in


@pytest.fixture
def signed_in(client):
    """The response body of the sign-in that created the account."""
    return sign_in(client).json
