from datetime import timedelta

from sceneway.auth.models import get_current_date
from sceneway.auth.signals import profile_deleted
from sceneway.database import Base
from tests.auth.requests import PASSWORD, create_headers, get_account, sign_in

NEW_PASSWORD = "platform number 4"


def change_password(client, tokens, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.put("/account/password", json=body, headers=create_headers(tokens))


def test_usage_from_an_earlier_day_is_reported_as_zero(create_client, create_profile):
    profile = create_profile(ai_used_today=3, ai_usage_date=get_current_date() - timedelta(days=1))

    assert create_client(profile).get("/account").json["aiUsedToday"] == 0


def test_changed_password_replaces_the_old_one(client, signed_in):
    change_password(client, signed_in)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200
    assert sign_in(client).status_code == 401


def test_password_change_needs_the_current_password(client, signed_in):
    response = change_password(client, signed_in, current_password=None)

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")


def test_password_change_signs_out_only_the_other_devices(client, signed_in):
    other_device = sign_in(client).json

    change_password(client, signed_in)

    assert get_account(client, signed_in).status_code == 200
    assert get_account(client, other_device).status_code == 401


def test_refused_password_change_signs_out_no_device(client, signed_in):
    other_device = sign_in(client).json

    response = change_password(client, signed_in, new_password="short")

    assert response.json["code"] == "password_too_short"
    assert get_account(client, other_device).status_code == 200


def test_deletion_revokes_the_tokens(client, signed_in):
    client.delete("/account", headers=create_headers(signed_in))

    assert get_account(client, signed_in).status_code == 401


def test_deletion_frees_the_address(client, signed_in):
    client.delete("/account", headers=create_headers(signed_in))

    assert sign_in(client).json["isNewAccount"]


def test_deletion_notifies_the_other_features(create_client, create_profile):
    profile = create_profile()
    deleted_ids = []

    with profile_deleted.connected_to(deleted_ids.append):
        create_client(profile).delete("/account")

    assert deleted_ids == [profile.id]


def test_every_table_is_emptied_by_deleting_its_owner():
    tables_without_cascade = {
        table.name
        for table in Base.metadata.sorted_tables
        if not any(key.ondelete == "CASCADE" for key in table.foreign_keys)
    }

    assert tables_without_cascade == {"profiles", "magic_links", "subscriptions"}
