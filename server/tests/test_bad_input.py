import json

import pytest

from tests.factories import JPEG_CONTENT, build_action, build_asset, build_reading, upload_media
from trunnion.body_limits import MAX_JSON_BYTES, MAX_UPLOAD_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def post_text(client, path, content):
    return client.post(path, content=content, headers=JSON_HEADERS)


def assert_refusal(response, status_code, field, cause):
    assert (response.status_code, response.json()["field"]) == (status_code, field)
    assert cause in response.json()["message"]


@pytest.mark.parametrize("literal", ["NaN", "Infinity", "-Infinity", "1e999"])
def test_non_finite_number_is_refused(admin, records, literal):
    content = json.dumps(build_reading(records.point, overall="NUMBER"))

    response = post_text(admin, "/readings", content.replace('"NUMBER"', literal))

    assert_refusal(response, 422, "overall", "finite")


def test_nested_nan_is_refused(admin, records):
    body = build_reading(records.point, fields={"waterPpm": float("nan")})

    assert_refusal(
        post_text(admin, "/readings", json.dumps(body)), 422, "fields.waterPpm", "finite"
    )


@pytest.mark.parametrize(
    ("title", "cause"),
    [("a\0b", "NUL"), ("a" * 121, "120 characters"), (" ", "1 character"), ("\ud800", "unicode")],
    ids=["nul", "oversized", "blank", "surrogate"],
)
def test_invalid_text_is_refused(admin, records, title, cause):
    content = json.dumps(build_action(records.asset, title=title))

    assert_refusal(post_text(admin, "/actions", content), 422, "title", cause)


@pytest.mark.parametrize("time", ["1970-01-01T00:00:00+14:00", "2999-12-31T23:00:00-12:00"])
def test_time_outside_the_supported_years_in_utc_is_refused(admin, site, time):
    response = admin.post("/nodes", json=build_asset(site, createdAt=time))

    assert_refusal(response, 422, "createdAt", "1970 to 2999")


def test_nul_in_credentials_is_refused(anonymous):
    response = anonymous.post("/auth/login", json={"email": "a\0@example.com", "password": "x"})

    assert_refusal(response, 422, "email", "NUL")


def test_unknown_field_is_refused(admin, site):
    assert_refusal(admin.post("/nodes", json=build_asset(site, rmp=1)), 422, "rmp", "not permitted")


def test_markup_is_stored_as_text(admin, site):
    name = "<b>Pump</b>'); DROP TABLE node; -- {0} %s"

    assert admin.post("/nodes", json=build_asset(site, name=name)).json()["name"] == name


@pytest.mark.parametrize(
    "content", ['{"name": ', "[]", "", b"\xff", pytest.param("[" * 100_000, id="deep")]
)
def test_malformed_body_is_refused(admin, content):
    response = post_text(admin, "/nodes", content)

    assert response.status_code in {400, 422}
    assert "body" in response.json()["message"]


def test_oversized_json_is_refused_unread(admin):
    # Only the header is oversized: a server that read the body would find valid JSON.
    headers = JSON_HEADERS | {"Content-Length": str(MAX_JSON_BYTES + 1)}

    response = admin.post("/nodes", content="{}", headers=headers)

    assert_refusal(response, 413, "body", f"exceeds {MAX_JSON_BYTES} bytes")


def test_oversized_chunked_body_is_refused(admin):
    chunks = (b" " * MAX_JSON_BYTES for _ in range(2))

    assert_refusal(post_text(admin, "/nodes", chunks), 413, "body", "exceeds")


def test_upload_may_exceed_the_json_limit(admin, site):
    assert upload_media(admin, site, JPEG_CONTENT + bytes(MAX_JSON_BYTES)).status_code == 200


def test_register_may_exceed_the_json_limit(admin, site):
    files = {"file": bytes(MAX_JSON_BYTES + 1)}

    assert admin.post(f"/sites/{site['id']}/imports", files=files).status_code == 200


def test_oversized_upload_is_refused(admin, site):
    response = upload_media(admin, site, JPEG_CONTENT + bytes(MAX_UPLOAD_BYTES))

    assert_refusal(response, 413, "body", f"exceeds {MAX_UPLOAD_BYTES} bytes")


def test_anonymous_upload_is_refused_unread(anonymous):
    # Parsing this body would give 400, because the multipart boundary is missing.
    headers = {"Content-Type": "multipart/form-data"}

    assert anonymous.post("/media", content=b"content", headers=headers).status_code == 401


def test_unknown_path_has_the_error_format(anonymous):
    assert anonymous.get("/unknown").json().keys() == {"code", "message", "field"}
