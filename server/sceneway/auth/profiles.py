import uuid

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sceneway.auth.models import Profile


def find_profile_by_email(session: Session, email: str) -> Profile | None:
    return session.scalar(select(Profile).where(Profile.email == email))


def lock_profile(session: Session, profile_id: uuid.UUID) -> Profile:
    """Reload the profile under a row lock that lasts until the transaction ends."""
    # FOR NO KEY UPDATE does not block inserts of rows that reference the profile.
    return session.get_one(
        Profile, profile_id, with_for_update={"key_share": True}, populate_existing=True
    )


def get_or_create_profile(session: Session, email: str) -> tuple[Profile, bool]:
    """Return the locked profile and whether this call created it. Safe when two calls race."""
    created_id = session.scalar(
        insert(Profile).values(email=email).on_conflict_do_nothing().returning(Profile.id)
    )
    profile_id = session.scalars(select(Profile.id).where(Profile.email == email)).one()
    return lock_profile(session, profile_id), created_id is not None
