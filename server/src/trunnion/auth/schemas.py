from typing import Annotated

from pydantic import StringConstraints

from trunnion.schemas import NoNul, Schema, ShortText
from trunnion.users.schemas import UserRead


class Credentials(Schema):
    email: Annotated[str, StringConstraints(max_length=254), NoNul]
    password: Annotated[str, StringConstraints(max_length=128), NoNul]


class RefreshRequest(Schema):
    refresh_token: ShortText


class RefreshResult(Schema):
    access_token: str


class SignInResult(Schema):
    access_token: str
    refresh_token: str
    user: UserRead
