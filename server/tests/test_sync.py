from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.factories import build_reading, create_record
from trunnion.sync import history, service
from trunnion.sync.cursors import SyncCursor


@pytest.fixture
def sync_cursor(technician, site, records):
    return technician.get(f"/sites/{site['id']}/tree").json()["syncCursor"]


def get_changes(client, site, since):
    return client.get(f"/sites/{site['id']}/changes", params={"since": since})


def pull_readings(client, site, since):
    readings = []
    while True:
        page = get_changes(client, site, since).json()
        readings += page["records"]["reading"]
        since = page["syncCursor"]
        if not page["hasMore"]:
            return readings, since


def test_tree_holds_latest_reading_that_is_not_excluded(technician, site, records):
    older = build_reading(records.point, takenAt="2026-01-01T00:00:00Z")
    excluded = build_reading(
        records.point, takenAt="2026-06-01T00:00:00Z", exclusionReason="bad_data"
    )
    create_record(technician, "/readings", older)
    create_record(technician, "/readings", excluded)

    tree = technician.get(f"/sites/{site['id']}/tree").json()

    assert tree["records"]["reading"] == [records.reading]


def test_changes_hold_tombstone(admin, site, records, sync_cursor):
    tombstone = admin.delete(f"/nodes/{records.area['id']}").json()

    assert get_changes(admin, site, sync_cursor).json()["records"]["node"] == [tombstone]


def test_paged_pull_during_concurrent_writes_delivers_each_row_once(
    technician, site, records, sync_cursor, monkeypatch
):
    monkeypatch.setattr(service, "CHANGE_PAGE_SIZE", 3)
    bodies = [build_reading(records.point) for _ in range(40)]
    delivered = []

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(create_record, technician, "/readings", body) for body in bodies]
        while not all(write.done() for write in writes):
            readings, sync_cursor = pull_readings(technician, site, sync_cursor)
            delivered += readings
    delivered += pull_readings(technician, site, sync_cursor)[0]

    assert sorted(row["id"] for row in delivered) == sorted(body["id"] for body in bodies)


def test_changes_refuse_cursor_of_another_epoch(technician, site):
    response = get_changes(technician, site, str(SyncCursor(uuid4(), 1)))

    assert response.json()["code"] == "sync_cursor_expired"


def test_history_pages_deliver_work_and_readings(technician, site, records, monkeypatch):
    monkeypatch.setattr(history, "WORK_PAGE_SIZE", 2)
    newer = create_record(technician, "/readings", build_reading(records.point))
    delivered_ids = set()
    cursor = ""

    while cursor is not None:
        page = technician.get(f"/sites/{site['id']}/history", params={"cursor": cursor}).json()
        delivered_ids |= {row["id"] for rows in page["records"].values() for row in rows}
        cursor = page["nextCursor"]

    work = [records.route, records.route_run, records.action, records.evidence]
    assert delivered_ids == {row["id"] for row in [*work, records.reading, newer]}


def test_tree_is_hidden_from_other_site(other_admin, site):
    assert other_admin.get(f"/sites/{site['id']}/tree").status_code == 404
