from tests.factories import build_finding, build_reading, create_id, create_record
from trunnion.readings import service
from trunnion.schemas import format_timestamp, get_current_time


def test_create_reading_stores_every_field(technician, records):
    body = build_reading(records.point, fields={"waterPpm": 640}, findings=[build_finding()])
    create_record(technician, "/readings", body)

    stored = technician.get(f"/readings/{body['id']}").json()

    assert {name: stored[name] for name in body} == body


def test_repeated_create_returns_first_reading(technician, records):
    body = build_reading(records.point)
    first = create_record(technician, "/readings", body)

    assert create_record(technician, "/readings", body | {"overall": 9}) == first


def test_create_reading_clamps_taken_at_to_receipt(technician, records):
    body = build_reading(records.point, takenAt="2999-01-01T00:00:00Z")

    reading = create_record(technician, "/readings", body)

    assert reading["takenAt"] <= format_timestamp(get_current_time())


def test_create_reading_accepts_deleted_point(admin, technician, records):
    admin.delete(f"/points/{records.point['id']}")

    assert technician.post("/readings", json=build_reading(records.point)).status_code == 200


def test_create_reading_refuses_photo_as_waveform(technician, records):
    body = build_reading(records.point, waveformKey=records.photo["key"])

    assert technician.post("/readings", json=body).json()["field"] == "waveformKey"


def test_update_reading_replaces_findings(analyst, records):
    finding = build_finding()
    body = build_reading(records.point, findings=[finding, build_finding()])
    path = f"/readings/{create_record(analyst, '/readings', body)['id']}"
    dismissed = finding | {"dismissedAt": "2026-03-02T08:00:00.000Z"}

    analyst.patch(path, json={"findings": [dismissed]})

    assert analyst.get(path).json()["findings"] == [dismissed]


def test_repeated_update_does_not_overwrite_newer_edit(analyst, records):
    path = f"/readings/{records.reading['id']}"
    headers = {"Idempotency-Key": create_id()}
    analyst.patch(path, json={"exclusionReason": "bad_data"}, headers=headers)
    analyst.patch(path, json={"exclusionReason": None})

    repeat = analyst.patch(path, json={"exclusionReason": "bad_data"}, headers=headers)

    assert repeat.json()["exclusionReason"] is None


def test_point_readings_are_paged_newest_first(technician, records, monkeypatch):
    monkeypatch.setattr(service, "READING_PAGE_SIZE", 1)
    body = build_reading(records.point, takenAt="2026-04-01T08:00:00.000Z")
    newer = create_record(technician, "/readings", body)
    path = f"/points/{records.point['id']}/readings"

    pages = [technician.get(path), technician.get(path, params={"beforeId": newer["id"]})]

    assert [page.json() for page in pages] == [
        {"readings": [newer], "hasMore": True},
        {"readings": [records.reading], "hasMore": False},
    ]
