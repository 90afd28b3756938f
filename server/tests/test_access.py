import json
from pathlib import Path

import pytest

from tests.access_table import CALLERS, OK, OPERATIONS
from tests.accounts import build_invitation
from tests.factories import build_site, create_record, upload_media
from tests.transfer.support import SAMPLE_TEXT, build_export, preview_import
from trunnion.jobs import tasks

OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPENAPI_METHODS = {
    operation["operationId"]: method.upper()
    for operations in OPENAPI["paths"].values()
    for method, operation in operations.items()
}

# An operation, a field of its body, and the record of another site that the field names.
FOREIGN_REFERENCES = [
    ("create_node", "parentId", "area"),
    ("update_node", "parentId", "area"),
    ("create_point", "assetId", "asset"),
    ("create_point", "baselineReadingId", "reading"),
    ("update_point", "assetId", "asset"),
    ("update_point", "baselineReadingId", "reading"),
    ("create_reading", "pointId", "point"),
    ("create_reading", "routeRunId", "route_run"),
    ("create_reading", "photoKey", "photo"),
    ("create_reading", "waveformKey", "waveform"),
    ("create_reading", "spectrumKey", "spectrum"),
    ("create_route", "pointIds", "point"),
    ("update_route", "pointIds", "point"),
    ("create_route_run", "routeId", "route"),
    ("create_route_run", "pointIds", "point"),
    ("create_action", "assetId", "asset"),
    ("create_action", "pointId", "point"),
    ("update_action", "assetId", "asset"),
    ("update_action", "pointId", "point"),
    ("update_action", "assigneeId", "invitee"),
    ("create_evidence", "readingId", "reading"),
    ("update_evidence", "readingId", "reading"),
    ("invite_user", "siteIds", "site"),
    ("update_user", "siteIds", "site"),
]

# A create, and the record of another site whose id it reuses.
FOREIGN_IDS = [
    ("create_site", "site"),
    ("create_node", "asset"),
    ("create_point", "point"),
    ("create_reading", "reading"),
    ("create_route", "route"),
    ("create_route_run", "route_run"),
    ("create_action", "action"),
    ("create_evidence", "evidence"),
    ("invite_user", "invitee"),
]


def extend_records(client, records):
    """Add what the operations of the table need beyond one record of each entity."""
    site = records.site
    records.invitee = create_record(client, "/invitations", build_invitation(site))
    records.waveform = upload_media(client, site, b"TRWF").json()
    records.spectrum = upload_media(client, site, b"TRSP").json()
    records.sync_cursor = client.get(f"/sites/{site['id']}/tree").json()["syncCursor"]
    return records


@pytest.fixture
def records(admin, records):
    return extend_records(admin, records)


@pytest.fixture
def other_records(other_admin, other_records):
    return extend_records(other_admin, other_records)


@pytest.fixture
def other_site(other_admin):
    create_record(other_admin, "/sites", build_site())
    return other_admin


@pytest.fixture
def jobs(admin, records, worker_environment):
    """Add a finished import preview and a finished export to `records`."""
    site = records.site
    records.preview_job = preview_import(admin, site, SAMPLE_TEXT.encode())
    records.export_job = create_record(
        admin, f"/sites/{site['id']}/exports", build_export("actions")
    )
    tasks.run_job(records.preview_job["id"])
    tasks.run_job(records.export_job["id"])


def get_id(record):
    return record.get("id") or record["key"]


def test_table_lists_every_operation():
    assert {name: operation.method for name, operation in OPERATIONS.items()} == OPENAPI_METHODS


@pytest.mark.parametrize("name", OPERATIONS)
def test_operation_admits_only_its_callers(request, records, name):
    operation = OPERATIONS[name]
    if operation.path.startswith("/jobs/"):
        request.getfixturevalue("jobs")

    statuses = {}
    for caller in CALLERS:
        response = operation.send_request(request.getfixturevalue(caller), records)
        statuses[caller] = OK if response.is_success else response.status_code

    assert statuses == dict(zip(CALLERS, operation.expected_statuses, strict=True))


@pytest.mark.parametrize(("name", "field", "record_name"), FOREIGN_REFERENCES)
def test_body_cannot_name_other_site(admin, records, other_records, name, field, record_name):
    foreign_id = get_id(getattr(other_records, record_name))
    value = [foreign_id] if field.endswith("Ids") else foreign_id

    response = OPERATIONS[name].send_request(admin, records, **{field: value})

    assert (response.status_code, response.json()["field"]) == (404, field)


@pytest.mark.parametrize("name", ["create_evidence", "update_evidence"])
def test_evidence_cannot_name_photo_of_other_site(admin, records, other_records, name):
    fields = {"kind": "photo", "readingId": None, "mediaKey": other_records.photo["key"]}

    response = OPERATIONS[name].send_request(admin, records, **fields)

    assert (response.status_code, response.json()["field"]) == (404, "mediaKey")


@pytest.mark.parametrize(("name", "record_name"), FOREIGN_IDS)
def test_create_refuses_id_of_other_site(admin, records, other_records, name, record_name):
    foreign_id = getattr(other_records, record_name)["id"]

    response = OPERATIONS[name].send_request(admin, records, id=foreign_id)

    assert (response.status_code, response.json()["code"]) == (409, "id_in_use")


@pytest.mark.parametrize("record_name", ["asset", "point"])
def test_export_cannot_name_other_site(admin, records, other_records, record_name):
    fields = {f"{record_name}Id": getattr(other_records, record_name)["id"]}

    assert OPERATIONS["start_export"].send_request(admin, records, **fields).status_code == 404


def test_upload_refuses_key_of_other_site(admin, site, other_records):
    response = upload_media(admin, site, key=other_records.photo["key"])

    assert (response.status_code, response.json()["code"]) == (409, "id_in_use")


@pytest.mark.parametrize("name", [name for name, _ in FOREIGN_IDS])
def test_repeated_create_returns_the_same_record(admin, records, name):
    operation = OPERATIONS[name]
    body = operation.build_body(records)

    first, second = [operation.send_request(admin, records, **body) for _ in range(2)]

    assert (second.status_code, second.json()) == (200, first.json())
