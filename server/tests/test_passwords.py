import pytest
from sqlalchemy import func, update

from tests.accounts import get_bearer_header, get_code, request_link, sign_in, verify_code
from trunnion.auth.models import AuthSession
from trunnion.auth.passwords import password_context

PASSWORD = "correct horse battery"
PASSWORD_HASH = password_context.hash(PASSWORD)
NEW_PASSWORD = "bearing grease gun"


@pytest.fixture
def client(technician, session):
    technician.user.password_hash = PASSWORD_HASH
    session.commit()
    return technician


@pytest.fixture
def magic_link_header(anonymous, client, mails):
    request_link(anonymous, client.user.email)
    return get_bearer_header(verify_code(anonymous, get_code(mails[0])))


def change_password(client, current_password, new_password=NEW_PASSWORD, headers=None):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.put("/auth/password", json=body, headers=headers)


def test_new_password_signs_in(anonymous, client):
    change_password(client, PASSWORD)

    assert sign_in(anonymous, client.user.email, NEW_PASSWORD).status_code == 200


def test_first_password_needs_no_current_one(technician):
    assert change_password(technician, None).status_code == 204


@pytest.mark.parametrize("current_password", [None, "incorrect"])
def test_change_requires_current_password(client, current_password):
    assert change_password(client, current_password).json()["field"] == "currentPassword"


def test_change_refuses_short_password(client):
    assert change_password(client, PASSWORD, "too short").json()["field"] == "newPassword"


def test_change_signs_out_only_other_devices(anonymous, client):
    other_header = get_bearer_header(sign_in(anonymous, client.user.email, PASSWORD))

    change_password(client, PASSWORD)

    responses = [client.get("/account"), anonymous.get("/account", headers=other_header)]
    assert [response.status_code for response in responses] == [200, 401]


def test_magic_link_replaces_forgotten_password(anonymous, magic_link_header):
    assert change_password(anonymous, None, headers=magic_link_header).status_code == 204


def test_magic_link_replaces_password_only_until_deadline(anonymous, session, magic_link_header):
    session.execute(update(AuthSession).values(password_reset_deadline=func.now()))
    session.commit()

    assert change_password(anonymous, None, headers=magic_link_header).status_code == 422
