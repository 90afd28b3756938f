"""The sign-in mail and the page that its link opens."""

import tomllib
from importlib.resources import files

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from trunnion.i18n import Language
from trunnion.magic_links.codes import CODE_LIFETIME
from trunnion.magic_links.models import MagicLink
from trunnion.mail import Mail
from trunnion.users.models import User

STRINGS_BY_LANGUAGE = tomllib.loads(
    files("trunnion.magic_links").joinpath("strings.toml").read_text(encoding="utf-8")
)

templates = Environment(
    loader=PackageLoader("trunnion.magic_links"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def collapse_whitespace(name: str) -> str:
    """Keep `name` on one line, so that it cannot pass for a paragraph of the mail."""
    return " ".join(name.split())


def render_mail(link: MagicLink, user: User, code: str, public_url: str) -> Mail:
    server_url = public_url.rstrip("/")
    parameters = {
        "name": collapse_whitespace(user.display_name),
        "inviter": collapse_whitespace(link.inviter_name or ""),
        "minutes": CODE_LIFETIME.seconds // 60,
    }
    strings = {
        key: text.format_map(parameters) for key, text in STRINGS_BY_LANGUAGE[link.language].items()
    }
    purpose = "invitation" if link.inviter_name else "sign_in"
    context = {
        "language": link.language,
        "strings": strings,
        "introduction": strings[f"{purpose}_introduction"],
        "code": code,
        "server_url": server_url,
        # Browsers do not send the fragment, so the code reaches no access log.
        "link_url": f"{server_url}/auth/magic/open?language={link.language}#{code}",
    }
    return Mail(
        recipient=user.email,
        subject=strings[f"{purpose}_subject"],
        text=templates.get_template("mail.txt").render(context),
        html=templates.get_template("mail.html").render(context),
    )


def render_link_page(language: Language, nonce: str) -> str:
    return templates.get_template("link_page.html").render(
        language=language, strings=STRINGS_BY_LANGUAGE[language], nonce=nonce
    )
