import pytest


@pytest.fixture
def profile(create_profile):
    return create_profile()


@pytest.fixture
def device(create_client, profile):
    return create_client(profile)


@pytest.fixture
def get_tier(session, profile):
    def get(target=profile):
        session.refresh(target)
        session.commit()
        return target.tier

    return get
