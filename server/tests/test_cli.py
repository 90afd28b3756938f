import pytest
from typer.testing import CliRunner

from tests.accounts import sign_in
from tests.factories import create_id
from trunnion.cli import app

PASSWORD = "correct horse battery"

pytestmark = pytest.mark.usefixtures("worker_environment")


def run_command(*arguments, **variables):
    return CliRunner().invoke(app, arguments, env=variables)


def create_admin(email, *options, password=PASSWORD):
    return run_command(
        "create-admin", email, "--display-name=Shift", f"--password={password}", *options
    )


def assert_one_line_error(result, expected_text):
    assert (result.exit_code, len(result.stderr.splitlines())) == (1, 1)
    assert expected_text in result.stderr


@pytest.mark.parametrize(
    ("command", "name", "value"),
    [
        ("serve", "SECRET_KEY", None),
        ("serve", "SECRET_KEY", "0123456789abcdef"),
        ("serve", "SECRET_KEY", "ab" * 32),
        ("serve", "SECRET_KEY", "change-me-0123456789-abcdefghijklmnop"),
        ("serve", "MEDIA_DIRECTORY", ""),
        ("serve", "MEDIA_DIRECTORY", f"{__file__}/media"),
        ("migrate", "DATABASE_URL", None),
        ("migrate", "DATABASE_URL", "localhost"),
        ("migrate", "DATABASE_URL", "mysql://localhost/trunnion"),
        ("worker", "SMTP_HOST", None),
        ("worker", "PUBLIC_URL", "http://cm.example.com"),
    ],
)
def test_invalid_setting_is_named(command, name, value):
    assert_one_line_error(run_command(command, **{name: value}), name)


@pytest.mark.parametrize("command", ["migrate", "serve", "worker", "rotate-epoch"])
def test_unreachable_database_is_named(command, tmp_path):
    result = run_command(command, DATABASE_URL=f"postgresql:///trunnion?host={tmp_path}")

    assert_one_line_error(result, "DATABASE_URL: cannot connect")


def test_serve_asks_for_migration(settings):
    url = settings.sqlalchemy_url.set(database="postgres").render_as_string(hide_password=False)

    assert_one_line_error(run_command("serve", DATABASE_URL=url), "trunnion migrate")


def test_print_openapi_needs_no_settings():
    assert run_command("print-openapi", DATABASE_URL=None, SECRET_KEY=None).exit_code == 0


def test_created_admin_can_sign_in(anonymous):
    email = f"{create_id()}@example.com"

    create_admin(email.upper())

    assert sign_in(anonymous, email, PASSWORD).json()["user"]["role"] == "admin"


def test_create_admin_can_grant_existing_sites(anonymous, site):
    email = f"{create_id()}@example.com"

    create_admin(email, "--all-sites")

    assert site["id"] in sign_in(anonymous, email, PASSWORD).json()["user"]["siteIds"]


def test_create_admin_refuses_existing_email(admin):
    assert_one_line_error(create_admin(admin.user.email), "already has an account")


def test_create_admin_refuses_short_password():
    assert_one_line_error(create_admin("shift@example.com", password="short"), "password")


def test_rotate_epoch_changes_the_epoch(admin):
    previous_epoch = admin.get("/account").json()["epoch"]

    run_command("rotate-epoch")

    assert admin.get("/account").json()["epoch"] != previous_epoch
