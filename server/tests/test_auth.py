import pytest

from trunnion.auth.passwords import password_context

PASSWORD = "correct horse battery"
PASSWORD_HASH = password_context.hash(PASSWORD)


@pytest.fixture
def user(technician, session):
    technician.user.password_hash = PASSWORD_HASH
    session.commit()
    return technician.user


@pytest.fixture
def tokens(anonymous, user):
    return anonymous.post("/auth/login", json={"email": user.email, "password": PASSWORD}).json()


def test_sign_in_returns_role_and_sites(tokens, site):
    assert (tokens["user"]["role"], tokens["user"]["siteIds"]) == ("technician", [site["id"]])


def test_sign_in_ignores_email_case_and_spaces(anonymous, user):
    credentials = {"email": f" {user.email.upper()} ", "password": PASSWORD}

    assert anonymous.post("/auth/login", json=credentials).status_code == 200


def test_sign_in_answers_wrong_password_like_unknown_email(anonymous, user):
    wrong_password = anonymous.post("/auth/login", json={"email": user.email, "password": "x"})
    unknown_email = anonymous.post("/auth/login", json={"email": "a@example.com", "password": "x"})

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_email.json())


def test_refresh_token_survives_a_lost_reply(anonymous, tokens):
    body = {"refreshToken": tokens["refreshToken"]}
    anonymous.post("/auth/refresh", json=body)

    access_token = anonymous.post("/auth/refresh", json=body).json()["accessToken"]

    response = anonymous.get("/account", headers={"Authorization": f"Bearer {access_token}"})
    assert response.status_code == 200


def test_sign_out_revokes_refresh_token(anonymous, tokens):
    body = {"refreshToken": tokens["refreshToken"]}
    anonymous.post("/auth/logout", json=body)

    assert anonymous.post("/auth/refresh", json=body).status_code == 401


def test_deactivated_user_is_refused_at_once(technician, session):
    technician.user.is_active = False
    session.commit()

    assert technician.get("/account").status_code == 401
