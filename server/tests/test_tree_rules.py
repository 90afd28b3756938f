import pytest

from tests.factories import build_area, build_point, build_reading, create_record


def test_area_cannot_move_into_its_descendant(admin, records):
    child = create_record(admin, "/nodes", build_area(records.site, parentId=records.area["id"]))

    response = admin.patch(f"/nodes/{records.area['id']}", json={"parentId": child["id"]})

    assert response.json()["field"] == "parentId"


def test_asset_cannot_be_a_parent(admin, records):
    response = admin.post("/nodes", json=build_area(records.site, parentId=records.asset["id"]))

    assert response.json()["field"] == "parentId"


def test_refused_update_changes_nothing(admin, records):
    path = f"/nodes/{records.asset['id']}"
    admin.patch(path, json={"name": "Renamed", "rpm": None})

    assert admin.patch(path, json={}).json()["name"] == records.asset["name"]


def test_repeated_delete_returns_the_same_tombstone(admin, records):
    first, second = [admin.delete(f"/nodes/{records.asset['id']}").json() for _ in range(2)]

    assert first["deletedAt"] is not None
    assert second == first


def test_point_cannot_belong_to_an_area(admin, records):
    assert admin.post("/points", json=build_point(records.area)).json()["field"] == "assetId"


def test_technician_creates_ad_hoc_point(technician, records):
    body = build_point(records.asset, adHoc=True)

    assert technician.post("/points", json=body).status_code == 200


@pytest.mark.parametrize(
    ("role", "changes", "expected_status"),
    [
        ("technician", {"fmax": 2000, "lines": 800}, 200),
        ("technician", {"baselineReadingId": None}, 403),
        ("analyst", {"baselineReadingId": None}, 200),
        ("analyst", {"name": "Renamed"}, 403),
    ],
)
def test_point_fields_have_their_own_roles(request, records, role, changes, expected_status):
    response = request.getfixturevalue(role).patch(f"/points/{records.point['id']}", json=changes)

    assert response.status_code == expected_status


def test_changed_limit_is_checked_against_stored_one(analyst, records):
    response = analyst.patch(f"/points/{records.point['id']}", json={"warn": 8})

    assert response.json()["field"] == "warn"


def test_baseline_must_be_a_reading_of_the_point(admin, records):
    point = create_record(admin, "/points", build_point(records.asset))
    changes = {"baselineReadingId": records.reading["id"]}

    assert admin.patch(f"/points/{point['id']}", json=changes).status_code == 422


def test_reading_must_have_the_technique_of_its_point(admin, records):
    body = build_reading(records.point, technique="oil")

    assert admin.post("/readings", json=body).json()["field"] == "technique"


def test_analyst_cannot_rename_site(analyst, site):
    assert analyst.patch(f"/sites/{site['id']}", json={"name": "Renamed"}).status_code == 403
