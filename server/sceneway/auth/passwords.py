import unicodedata

from passlib.context import CryptContext

from sceneway.concurrency import run_blocking
from sceneway.errors import ApiError

MIN_PASSWORD_LENGTH = 8

# OWASP's recommended Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
HASHER = CryptContext(
    ["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def normalize_password(password: str) -> str:
    """Keyboards encode the same accented or Indic text in different ways."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    """Hash a new password, or raise a 400 when it is too short."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ApiError(
            400,
            "password_too_short",
            f"A new password must have at least {MIN_PASSWORD_LENGTH} characters.",
        )
    return run_blocking(lambda: HASHER.hash(normalize_password(password)))


def verify_password(password: str, password_hash: str) -> bool:
    return run_blocking(lambda: HASHER.verify(normalize_password(password), password_hash))
