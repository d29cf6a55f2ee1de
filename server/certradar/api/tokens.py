"""Bearer tokens for the admin routes."""

from datetime import datetime, timedelta

import jwt

ALGORITHM = "HS256"
AUDIENCE = "certradar-admin"


def create_admin_token(secret: str, now: datetime, lifetime: timedelta) -> str:
    key = jwt.Key.load(secret, ALGORITHM)
    return jwt.encode({"aud": AUDIENCE, "exp": now + lifetime}, key, ALGORITHM)


def verify_admin_token(token: str, secret: str) -> None:
    """Raise `jwt.InvalidTokenError` unless `token` is signed with `secret` and unexpired."""
    key = jwt.Key.load(secret, ALGORITHM)
    # PyJWT checks exp only when it is present.
    jwt.decode(token, key, [ALGORITHM], audience=AUDIENCE, options={"require": ["exp"]})
