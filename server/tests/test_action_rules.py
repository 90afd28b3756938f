import pytest

from tests.factories import build_action, build_evidence, create_record

EARLIER = "2026-03-02T08:00:00.000Z"
LATER = "2026-03-03T08:00:00.000Z"
CLOSING = {"status": "closed", "closedAt": EARLIER, "updatedAt": EARLIER}


@pytest.fixture
def action_path(records):
    return f"/actions/{records.action['id']}"


@pytest.fixture
def full_action_path(admin, records, action_path):
    """Return the path of an action with ten evidence items."""
    for _ in range(9):
        create_record(
            admin, f"{action_path}/evidence", build_evidence(records.action, records.reading)
        )
    return action_path


def test_technician_starts_an_action(technician, action_path):
    changes = {"status": "in_progress", "closedAt": None, "closingNote": None, "updatedAt": LATER}

    assert technician.patch(action_path, json=changes).json()["status"] == "in_progress"


def test_technician_cannot_close_an_action(technician, action_path):
    assert technician.patch(action_path, json=CLOSING).status_code == 403


def test_technician_cannot_create_a_closed_action(technician, records):
    response = technician.post("/actions", json=build_action(records.asset, **CLOSING))

    assert response.status_code == 403


def test_technician_cannot_reopen_an_action(technician, analyst, action_path):
    analyst.patch(action_path, json=CLOSING)

    response = technician.patch(
        action_path, json={"status": "open", "closedAt": None, "updatedAt": LATER}
    )

    assert response.status_code == 403


def test_analyst_closes_an_action(analyst, action_path):
    assert analyst.patch(action_path, json=CLOSING).json()["status"] == "closed"


def test_new_action_keeps_an_assignee_of_the_site(technician, analyst, records):
    body = build_action(records.asset, assigneeId=str(analyst.user.id))

    assert create_record(technician, "/actions", body)["assigneeId"] == body["assigneeId"]


def test_new_action_for_a_non_member_is_stored_unassigned(technician, other_admin, records):
    body = build_action(records.asset, assigneeId=str(other_admin.user.id))

    assert create_record(technician, "/actions", body)["assigneeId"] is None


def test_later_edit_replaces_an_earlier_edit(technician, analyst, action_path):
    technician.patch(action_path, json={"title": "Earlier", "updatedAt": EARLIER})

    response = analyst.patch(action_path, json={"title": "Later", "updatedAt": LATER})

    assert response.json()["title"] == "Later"


def test_earlier_edit_that_arrives_last_is_superseded(technician, analyst, action_path):
    analyst.patch(action_path, json={"title": "Later", "updatedAt": LATER})

    response = technician.patch(action_path, json={"title": "Earlier", "updatedAt": EARLIER})

    assert (response.status_code, response.json()["code"]) == (409, "edit_superseded")


@pytest.mark.parametrize(("length", "expected_status"), [(120, 200), (121, 422)])
def test_title_has_at_most_120_characters(technician, records, length, expected_status):
    response = technician.post("/actions", json=build_action(records.asset, title="x" * length))

    assert response.status_code == expected_status


def test_eleventh_evidence_item_is_refused(technician, records, full_action_path):
    response = technician.post(
        f"{full_action_path}/evidence", json=build_evidence(records.action, records.reading)
    )

    assert (response.status_code, response.json()["code"]) == (409, "evidence_limit")


def test_removed_evidence_does_not_count_for_the_limit(technician, records, full_action_path):
    technician.delete(f"{full_action_path}/evidence/{records.evidence['id']}")

    response = technician.post(
        f"{full_action_path}/evidence", json=build_evidence(records.action, records.reading)
    )

    assert response.status_code == 200
