from trunnion.schemas import Schema, ShortText
from trunnion.users.schemas import EmailInput, MailLanguage


class MagicLinkRequest(Schema):
    email: EmailInput
    language: MailLanguage = MailLanguage.ENGLISH


class MagicCode(Schema):
    code: ShortText
