from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.accounts import build_invitation, get_code, get_mail_content, verify_code
from tests.factories import build_site, create_record


@pytest.fixture
def other_site(other_admin):
    return create_record(other_admin, "/sites", build_site())


@pytest.fixture
def shared_analyst(create_client, site, other_site):
    return create_client("analyst", [site["id"], other_site["id"]])


def update_user(admin, client, **changes):
    return admin.patch(f"/users/{client.user.id}", json=changes)


def get_own_user(client):
    return client.get("/account").json()["user"]


def test_invited_user_signs_in_with_role_and_sites(anonymous, admin, site, mails):
    admin.post("/invitations", json=build_invitation(site, role="analyst"))

    user = verify_code(anonymous, get_code(mails[0])).json()["user"]

    assert (user["role"], user["siteIds"]) == ("analyst", [site["id"]])


def test_invitation_names_the_inviter(admin, site, mails):
    admin.post("/invitations", json=build_invitation(site))

    assert "admin has invited you" in get_mail_content(mails[0])


def test_repeated_invitation_sends_one_mail(admin, site, mails):
    invitation = build_invitation(site)

    first, second = [admin.post("/invitations", json=invitation).json() for _ in range(2)]

    assert (first, len(mails)) == (second, 1)


def test_resent_invitation_signs_in(anonymous, admin, site, mails):
    user = create_record(admin, "/invitations", build_invitation(site))

    admin.post(f"/users/{user['id']}/invitation", json={"language": "es"})

    assert verify_code(anonymous, get_code(mails[1])).status_code == 200


@pytest.mark.parametrize("email", ["shift", "shift@mill", "a@example.com\nBcc: b@example.com"])
def test_invitation_refuses_malformed_email(admin, site, email):
    response = admin.post("/invitations", json=build_invitation(site, email=email))

    assert response.json()["field"] == "email"


def test_invitation_adds_site_to_account_with_same_role(other_admin, other_site, technician, site):
    invitation = build_invitation(other_site, email=technician.user.email.upper())

    other_admin.post("/invitations", json=invitation)

    assert get_own_user(technician)["siteIds"] == [site["id"], other_site["id"]]


def test_invitation_cannot_change_role_of_existing_account(other_admin, other_site, technician):
    invitation = build_invitation(other_site, email=technician.user.email, role="admin")

    assert other_admin.post("/invitations", json=invitation).json()["code"] == "email_in_use"


def test_list_holds_only_users_of_own_sites(admin, technician, other_site):
    listed_ids = {user["id"] for user in admin.get("/users").json()}

    assert listed_ids == {str(admin.user.id), str(technician.user.id)}


def test_list_hides_other_sites_of_a_user(admin, site, shared_analyst):
    [user] = [user for user in admin.get("/users").json() if user["role"] == "analyst"]

    assert (user["siteIds"], user["hasOtherSites"]) == ([site["id"]], True)


def test_role_change_applies_to_existing_token(admin, technician):
    update_user(admin, technician, role="admin")

    assert technician.get("/users").status_code == 200


@pytest.mark.parametrize("changes", [{"role": "admin"}, {"isActive": False}, {"displayName": "X"}])
def test_admin_cannot_change_account_with_other_sites(admin, shared_analyst, changes):
    assert update_user(admin, shared_analyst, **changes).status_code == 403


def test_removal_from_own_site_keeps_other_sites(admin, shared_analyst, other_site):
    update_user(admin, shared_analyst, siteIds=[])

    assert get_own_user(shared_analyst)["siteIds"] == [other_site["id"]]


def test_user_cannot_be_left_without_site(admin, technician):
    assert update_user(admin, technician, siteIds=[]).json()["field"] == "siteIds"


def test_reactivation_does_not_restore_tokens(admin, technician):
    update_user(admin, technician, isActive=False)
    update_user(admin, technician, isActive=True)

    assert technician.get("/account").status_code == 401


def test_deactivation_revokes_invitation(anonymous, admin, site, mails):
    user = create_record(admin, "/invitations", build_invitation(site))

    admin.patch(f"/users/{user['id']}", json={"isActive": False})

    assert verify_code(anonymous, get_code(mails[0])).status_code == 401


@pytest.mark.parametrize("changes", [{"role": "analyst"}, {"isActive": False}])
def test_last_admin_of_site_cannot_be_removed(admin, site, other_site, changes):
    assert update_user(admin, admin, **changes).json()["code"] == "last_admin"


def test_last_admin_cannot_leave_site(admin, site):
    second_site = create_record(admin, "/sites", build_site())

    assert update_user(admin, admin, siteIds=[second_site["id"]]).json()["code"] == "last_admin"


def test_invited_admin_does_not_count_before_first_sign_in(admin, site):
    create_record(admin, "/invitations", build_invitation(site, role="admin"))

    assert update_user(admin, admin, role="analyst").json()["code"] == "last_admin"


def test_two_admins_cannot_demote_each_other_at_once(admin, site, create_client):
    second_admin = create_client("admin", [site["id"]])
    pairs = [(admin, second_admin), (second_admin, admin)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda pair: update_user(*pair, role="analyst"), pairs)

    assert sorted(response.status_code for response in responses) == [200, 403]
