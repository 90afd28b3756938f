import hashlib
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from trunnion.errors import UnauthorizedError
from trunnion.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "trunnion:access"


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def create_access_token(auth_session_id: UUID, settings: Settings) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_lifetime_seconds)
    claims = {"sub": str(auth_session_id), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings.secret_key), ALGORITHM)


def decode_access_token(access_token: str, settings: Settings) -> UUID:
    """Return the id of the auth session that `access_token` belongs to."""
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(settings.secret_key),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid or expired") from error
    return UUID(claims["sub"])


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
