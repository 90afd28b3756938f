from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import delete, select, update

from tests.accounts import get_code, get_mail_content, request_link, verify_code
from trunnion import cleanup
from trunnion.magic_links import tasks
from trunnion.magic_links.delivery import RETRY_INTERVAL
from trunnion.magic_links.models import MagicLink
from trunnion.magic_links.rendering import STRINGS_BY_LANGUAGE
from trunnion.worker import INTERVAL_SECONDS_BY_TASK


@pytest.fixture(autouse=True)
def delete_links(session):
    session.execute(delete(MagicLink))
    session.commit()


@pytest.fixture
def email(technician):
    return technician.user.email


@pytest.fixture
def code(anonymous, email, mails):
    request_link(anonymous, email)
    return get_code(mails[0])


def advance_time(session, interval):
    columns = [MagicLink.created_at, MagicLink.attempted_at, MagicLink.expires_at]
    session.execute(update(MagicLink).values({column: column - interval for column in columns}))
    session.commit()


def test_code_signs_in(anonymous, email, code):
    assert verify_code(anonymous, code).json()["user"]["email"] == email


def test_code_ignores_case_and_separators(anonymous, code):
    assert verify_code(anonymous, code.lower().replace("-", " ")).status_code == 200


def test_code_works_once_among_concurrent_requests(anonymous, code):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: verify_code(anonymous, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("minutes", "expected_status"), [(13, 200), (15, 401)])
def test_code_expires_after_15_minutes(anonymous, session, code, minutes, expected_status):
    advance_time(session, timedelta(minutes=minutes))

    assert verify_code(anonymous, code).status_code == expected_status


def test_code_is_not_stored(session, code):
    row = session.execute(select(MagicLink.__table__)).one()

    assert code.replace("-", "") not in str(row).replace("-", "")


def test_opening_the_link_does_not_use_up_the_code(anonymous, code):
    page = anonymous.get(f"/auth/magic/open#{code}")

    assert (page.status_code, verify_code(anonymous, code).status_code) == (200, 200)


def test_unknown_email_gets_the_same_response(anonymous, email, mails):
    known, unknown = request_link(anonymous, email), request_link(anonymous, "nobody@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_unknown_email_gets_no_mail(anonymous, mails):
    request_link(anonymous, "nobody@example.com")

    assert mails == []


def test_mail_is_in_the_requested_language(anonymous, email, mails):
    request_link(anonymous, email, language="de")

    assert mails[0]["Subject"] == "Ihr Anmeldelink für Trunnion"


@pytest.mark.parametrize("language", ["es", "de"])
def test_language_has_every_string(language):
    assert STRINGS_BY_LANGUAGE[language].keys() == STRINGS_BY_LANGUAGE["en"].keys()


@pytest.mark.parametrize(
    ("subtype", "expected_greeting"),
    [
        ("plain", "Hello Shift Bcc: <b>{minutes}</b>,"),
        ("html", "Hello Shift Bcc: &lt;b&gt;{minutes}&lt;/b&gt;,"),
    ],
)
def test_name_stays_text(anonymous, technician, session, mails, subtype, expected_greeting):
    technician.user.display_name = "Shift\r\nBcc: <b>{minutes}</b>"
    session.commit()

    request_link(anonymous, technician.user.email)

    assert expected_greeting in get_mail_content(mails[0], subtype)


def test_beat_sends_mail_that_the_broker_refused(anonymous, email, mails, monkeypatch):
    def refuse_message(link_id):
        raise OperationalError("connection refused")

    with monkeypatch.context() as patch:
        patch.setattr(tasks.send_magic_link, "delay", refuse_message)
        request_link(anonymous, email)

    tasks.resend_dropped_mail()

    assert [mail["To"] for mail in mails] == [email]


def test_beat_resends_mail_after_a_failed_attempt(anonymous, session, email, mails, monkeypatch):
    with monkeypatch.context() as patch:
        # The test server offers no STARTTLS, so this attempt fails.
        patch.setenv("SMTP_SECURITY", "starttls")
        request_link(anonymous, email)
    assert mails == []
    advance_time(session, RETRY_INTERVAL)

    tasks.resend_dropped_mail()

    assert verify_code(anonymous, get_code(mails[0])).status_code == 200


def test_beat_does_not_resend_delivered_mail(session, code, mails):
    advance_time(session, RETRY_INTERVAL)

    tasks.resend_dropped_mail()

    assert len(mails) == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(13, 1), (15, 0)])
def test_cleanup_deletes_only_expired_codes(session, code, minutes, expected_count):
    advance_time(session, timedelta(minutes=minutes))

    cleanup.delete_expired_rows()

    assert len(session.scalars(select(MagicLink.id)).all()) == expected_count


def test_beat_schedule_names_the_periodic_tasks():
    assert {
        tasks.resend_dropped_mail.name,
        cleanup.delete_expired_rows.name,
    } <= INTERVAL_SECONDS_BY_TASK.keys()
