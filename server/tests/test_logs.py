import json
import logging

import pytest
import structlog

from tests.accounts import get_bearer_header, get_code, request_link, verify_code
from trunnion.logs import configure_logging


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Return a function that runs `work` with the served configuration and returns its log."""
    monkeypatch.setattr(logging.root, "handlers", [])

    def read(work):
        configure_logging("info")
        work()
        return capsys.readouterr().err

    yield read
    logging.root.setLevel(logging.WARNING)
    structlog.reset_defaults()


def test_request_is_logged_as_json(technician, read_log):
    log = read_log(lambda: technician.get("/account"))

    [entry] = [entry for entry in map(json.loads, log.splitlines()) if entry["event"] == "request"]

    assert (entry["path"], entry["status_code"]) == ("/account", 200)
    assert entry["user_id"] == str(technician.user.id)


def test_log_holds_no_code_or_token(anonymous, technician, mails, read_log):
    secrets = []

    def sign_in_by_link():
        request_link(anonymous, technician.user.email)
        response = verify_code(anonymous, get_code(mails[0]))
        anonymous.get("/account", headers=get_bearer_header(response))
        tokens = response.json()
        secrets.extend([get_code(mails[0]), tokens["accessToken"], tokens["refreshToken"]])

    # The test's SMTP server would log the mail that it receives.
    logging.getLogger("mail.log").setLevel(logging.WARNING)
    log = read_log(sign_in_by_link)

    assert "/auth/magic/verify" in log
    assert [secret for secret in secrets if secret in log] == []
