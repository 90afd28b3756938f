from trunnion.i18n import Language
from trunnion.schemas import Schema, ShortText
from trunnion.users.schemas import EmailInput


class MagicLinkRequest(Schema):
    email: EmailInput
    language: Language = Language.ENGLISH


class MagicCode(Schema):
    code: ShortText
