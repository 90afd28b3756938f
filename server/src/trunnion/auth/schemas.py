from trunnion.schemas import Schema, ShortText
from trunnion.users.schemas import EmailInput, NewPassword, PasswordInput, UserRead


class Credentials(Schema):
    email: EmailInput
    password: PasswordInput


class RefreshRequest(Schema):
    refresh_token: ShortText


class RefreshResult(Schema):
    access_token: str


class SignInResult(Schema):
    access_token: str
    refresh_token: str
    user: UserRead
    has_password: bool


class PasswordState(Schema):
    requires_current_password: bool


class PasswordChange(Schema):
    current_password: PasswordInput | None
    new_password: NewPassword
