import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, update

from tests.accounts import request_link, sign_in, verify_code
from trunnion.app import create_app
from trunnion.auth import passwords
from trunnion.rate_limits.models import AttemptCounter
from trunnion.rate_limits.service import (
    FAILED_PASSWORDS_PER_EMAIL,
    FAILED_SIGN_INS_PER_ADDRESS,
    MAGIC_LINKS_PER_EMAIL,
)

PASSWORD = "correct horse battery"


@pytest.fixture
def email(technician, session, monkeypatch):
    """Return the address of a user whose password hash is cheap to verify."""
    context = passwords.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "password_context", context)
    technician.user.password_hash = context.hash(PASSWORD)
    session.commit()
    return technician.user.email


def exhaust_password_attempts(client, email):
    for _ in range(FAILED_PASSWORDS_PER_EMAIL.max_attempt_count):
        assert sign_in(client, email, "incorrect").status_code == 401


def test_failed_passwords_are_limited_across_workers(anonymous, settings, email):
    exhaust_password_attempts(anonymous, email)

    with TestClient(create_app(settings)) as other_worker:
        assert sign_in(other_worker, email.upper(), PASSWORD).status_code == 429


def test_unknown_email_is_limited_like_a_known_one(anonymous, email):
    emails = [email, "nobody@example.com"]
    for address in emails:
        exhaust_password_attempts(anonymous, address)

    known, unknown = [sign_in(anonymous, address, "incorrect") for address in emails]

    assert (known.status_code, known.json()) == (429, unknown.json())


def test_refusal_says_when_to_retry(anonymous, email):
    exhaust_password_attempts(anonymous, email)

    assert 0 < int(sign_in(anonymous, email, PASSWORD).headers["Retry-After"]) <= 15 * 60


def test_limit_ends_with_its_window(anonymous, session, email):
    exhaust_password_attempts(anonymous, email)
    session.execute(update(AttemptCounter).values(expires_at=func.now()))
    session.commit()

    assert sign_in(anonymous, email, PASSWORD).status_code == 200


def test_successful_sign_ins_are_not_limited(anonymous, email):
    attempt_count = FAILED_SIGN_INS_PER_ADDRESS.max_attempt_count + 1

    status_codes = {sign_in(anonymous, email, PASSWORD).status_code for _ in range(attempt_count)}

    assert status_codes == {200}


def test_failed_codes_are_limited_per_address(anonymous):
    for _ in range(FAILED_SIGN_INS_PER_ADDRESS.max_attempt_count):
        verify_code(anonymous, "AAAA-AAAA-AAAA-AAAA")

    assert verify_code(anonymous, "AAAA-AAAA-AAAA-AAAA").status_code == 429


def test_magic_links_are_limited_per_email(anonymous, email, mails):
    max_count = MAGIC_LINKS_PER_EMAIL.max_attempt_count

    responses = [request_link(anonymous, email) for _ in range(max_count + 1)]

    assert (responses[-1].status_code, len(mails)) == (429, max_count)
