from tests.factories import TIMESTAMP, build_route, build_route_run, create_id, create_record


def test_route_cannot_list_a_point_twice(admin, records):
    body = build_route(records.point, pointIds=[records.point["id"]] * 2)

    assert admin.post("/routes", json=body).json()["field"] == "pointIds"


def test_technician_finishes_own_run(technician, records):
    run = create_record(technician, "/route-runs", build_route_run(records.route))

    response = technician.patch(f"/route-runs/{run['id']}", json={"finishedAt": TIMESTAMP})

    assert response.json()["finishedAt"] == TIMESTAMP


def test_skipped_point_must_belong_to_the_run(technician, records):
    body = build_route_run(records.route, skipped=[create_id()])

    assert technician.post("/route-runs", json=body).json()["field"] == "skipped"


def test_run_of_deleted_route_is_accepted(admin, technician, records):
    admin.delete(f"/routes/{records.route['id']}")

    assert technician.post("/route-runs", json=build_route_run(records.route)).status_code == 200
