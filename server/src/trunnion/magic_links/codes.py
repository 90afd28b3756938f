"""Sign-in codes: 80 random bits, in a form that can be read off a screen and typed."""

import re
import secrets
from datetime import timedelta

from trunnion.auth.tokens import hash_token

CODE_LIFETIME = timedelta(minutes=15)
# Without I, O, 0 and 1, which look alike.
ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
GROUP_COUNT = 4
GROUP_LENGTH = 4


def create_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_code(code: str) -> str:
    """Hash `code` without regard to case, spaces and hyphens."""
    return hash_token(re.sub(r"[\s-]", "", code).upper())
