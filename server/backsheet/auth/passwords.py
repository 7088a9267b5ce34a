"""Argon2id password hashing."""

from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters: 19 MiB, two iterations, one lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """passlib verifies a dummy hash when `password_hash` is None, so timing does not reveal accounts."""
    return password_context.verify(password, password_hash)
