"""Requests and mail parsing that the account tests share."""

import re

from tests.factories import create_id


def build_invitation(site, **overrides):
    return {
        "id": create_id(),
        "email": f"{create_id()}@example.com",
        "displayName": "Night Shift",
        "role": "technician",
        "siteIds": [site["id"]],
        "language": "en",
    } | overrides


def get_mail_content(mail, subtype="plain"):
    return mail.get_body([subtype]).get_content()


def get_code(mail):
    return re.search(r"/auth/magic/open\S*#(\S+)", get_mail_content(mail))[1]


def request_link(client, email, **fields):
    return client.post("/auth/magic", json={"email": email, **fields})


def verify_code(client, code):
    return client.post("/auth/magic/verify", json={"code": code})


def sign_in(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def get_bearer_header(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['accessToken']}"}
