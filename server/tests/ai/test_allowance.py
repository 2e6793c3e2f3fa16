import uuid
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import select

from sceneway.ai.models import AiRequest
from sceneway.ai.tasks import refund_abandoned_requests
from tests.ai.requests import build_generation_request


@pytest.fixture
def get_usage(session):
    def get(profile):
        session.refresh(profile)
        return profile.ai_used_today, profile.welcome_credits

    return get


def test_daily_allowance_is_charged_before_credits(create_profile, generate, get_usage):
    profile = create_profile(ai_used_today=2)
    generate(profile)
    assert get_usage(profile) == (3, 30)


def test_credit_is_charged_after_the_daily_allowance(create_profile, generate, get_usage):
    profile = create_profile(ai_used_today=3)
    generate(profile)
    assert get_usage(profile) == (3, 29)


def test_exhausted_allowance_is_refused(create_profile, generate):
    response = generate(create_profile(ai_used_today=3, welcome_credits=0))
    assert response.status_code == 429
    assert response.json == {"code": "daily_limit_reached", "message": "Daily limit reached"}


def test_daily_allowance_resets_at_midnight_utc(create_profile, generate, get_usage, time_machine):
    time_machine.move_to(datetime(2027, 3, 2, 0, 0, 1, tzinfo=UTC))
    profile = create_profile(ai_used_today=3, ai_usage_date=date(2027, 3, 1))
    generate(profile)
    assert get_usage(profile) == (1, 30)


@pytest.mark.parametrize("used_count", [0, 3])
@pytest.mark.parametrize("prompt", ["[error]", "[429]"])
def test_failure_is_refunded_to_its_source(create_profile, generate, get_usage, used_count, prompt):
    profile = create_profile(ai_used_today=used_count)
    generate(profile, prompt=prompt)
    assert get_usage(profile) == (used_count, 30)


def test_cancelled_request_is_charged(create_profile, create_client, get_usage, session):
    profile = create_profile()
    create_client(profile).post(
        "/ai/generate", json=build_generation_request(prompt="[slow]")
    ).close()
    assert session.scalar(select(AiRequest.status)) == "cancelled"
    assert get_usage(profile) == (1, 30)


def test_repeated_id_is_refused_without_a_charge(create_profile, generate, get_usage):
    profile = create_profile()
    request_id = str(uuid.uuid4())
    generate(profile, id=request_id)
    assert generate(profile, id=request_id).status_code == 409
    assert get_usage(profile) == (1, 30)


@pytest.mark.parametrize(
    "fields",
    [
        {"prompt": "x" * 1001},
        {"context": "x" * 6001},
        {"selection": "x" * 4001},
        {"selection": None},
        {"characterNames": ["A"] * 101},
        {"characterNames": ["A" * 101]},
        {"mode": "summarize"},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_request_is_refused_without_a_charge(create_profile, generate, get_usage, fields):
    profile = create_profile()
    assert generate(profile, **fields).status_code == 400
    assert get_usage(profile) == (0, 30)


def test_concurrent_requests_charge_exactly_the_allowance(
    create_profile, create_client, get_usage, session
):
    profile = create_profile()
    clients = [create_client(profile) for _ in range(50)]

    def send(client):
        return client.post(
            "/ai/generate", json=build_generation_request(), buffered=True
        ).status_code

    with ThreadPoolExecutor(len(clients)) as executor:
        assert Counter(executor.map(send, clients)) == {200: 33, 429: 17}
    assert Counter(session.scalars(select(AiRequest.charged_to))) == {"daily": 3, "credit": 30}
    assert get_usage(profile) == (3, 0)


def test_pro_is_not_charged(create_profile, generate, get_usage):
    profile = create_profile("pro")
    generate(profile)
    assert get_usage(profile) == (0, 30)


def test_pro_is_limited_to_30_requests_a_minute(create_profile, generate):
    profile = create_profile("pro")
    responses = [generate(profile, prompt="[429]") for _ in range(31)]
    assert [response.status_code for response in responses] == [200] * 30 + [429]
    assert responses[-1].json["code"] == "fair_use_exceeded"
    assert int(responses[-1].headers["Retry-After"]) > 0


class TestAbandonedRequest:
    @pytest.fixture
    def profile(self, create_profile, create_client, time_machine):
        """Has one streaming request, whose response is never read or closed."""
        time_machine.move_to(datetime(2027, 3, 1, 23, 50, tzinfo=UTC))
        profile = create_profile()
        create_client(profile).post("/ai/generate", json=build_generation_request())
        return profile

    def test_is_refunded_once(self, profile, get_usage, time_machine):
        time_machine.shift(timedelta(minutes=6))
        refund_abandoned_requests.delay()
        refund_abandoned_requests.delay()
        assert get_usage(profile) == (0, 30)

    def test_is_kept_while_it_may_be_running(self, profile, get_usage):
        refund_abandoned_requests.delay()
        assert get_usage(profile) == (1, 30)

    def test_does_not_add_to_the_next_day(self, profile, generate, get_usage, time_machine):
        time_machine.shift(timedelta(minutes=20))
        generate(profile)
        refund_abandoned_requests.delay()
        assert get_usage(profile) == (1, 30)
