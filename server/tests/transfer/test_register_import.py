import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tests.factories import build_asset, create_record
from tests.transfer.support import SAMPLE_PATH, confirm_import, import_register, preview_import
from trunnion import cli
from trunnion.nodes.models import Node
from trunnion.points.models import Point
from trunnion.routes.models import Route
from trunnion.sites.models import Site

pytestmark = pytest.mark.usefixtures("worker")

SAMPLE = SAMPLE_PATH.read_bytes()
POINT_HEADER = "Area,Asset,Point,Technique,Axis,Warning,Alarm,Route\n"


@pytest.fixture
def list_records(session, site):
    def list_site_records(model):
        session.expire_all()
        return session.scalars(select(model).filter_by(site_id=site["id"])).all()

    return list_site_records


def get_site_version(session, site):
    return session.scalar(select(Site.latest_version).filter_by(id=site["id"]))


def get_counts(summary, kind):
    return {counts["entity"]: counts[kind] for counts in summary["counts"] if counts[kind]}


def test_preview_counts_the_new_records(admin, site):
    summary = preview_import(admin, site, SAMPLE)["summary"]

    assert get_counts(summary, "created") == {"area": 3, "asset": 5, "point": 10, "route": 3}


def test_preview_writes_no_record(admin, site, list_records):
    preview_import(admin, site, SAMPLE)

    assert list_records(Node) == []


def test_import_stamps_every_record_with_one_new_version(admin, site, list_records):
    import_register(admin, site, SAMPLE)

    versions = [record.version for model in (Node, Point, Route) for record in list_records(model)]
    assert versions == [site["version"] + 1] * 21


def test_imported_records_reach_a_phone(admin, site):
    import_register(admin, site, SAMPLE)

    response = admin.get(f"/sites/{site['id']}/tree")

    assert response.status_code == 200
    assert "Kühler fan" in response.text


def test_second_import_changes_nothing(admin, site, session):
    import_register(admin, site, SAMPLE)
    version = get_site_version(session, site)

    summary = import_register(admin, site, SAMPLE)

    assert get_counts(summary, "unchanged") == {"area": 3, "asset": 5, "point": 10, "route": 3}
    assert get_site_version(session, site) == version


def test_empty_cell_keeps_the_stored_value(admin, records, list_records):
    import_register(admin, records.site, f"{POINT_HEADER}hall,PUMP,Motor DE H,vibration,H,,9,")

    assert [(point.warn, point.alarm) for point in list_records(Point)] == [(4.5, 9)]


def test_preview_shows_the_old_and_the_new_value(admin, records):
    content = f"{POINT_HEADER}Hall,Pump,Motor DE H,vibration,H,4.5,9,"

    [change] = preview_import(admin, records.site, content)["summary"]["changes"]

    assert change["values"] == [{"column": "alarm", "oldValue": 7.1, "newValue": 9}]


def test_tag_code_identifies_a_renamed_and_moved_asset(admin, site, list_records):
    asset = create_record(admin, "/nodes", build_asset(site, tagCode="P-1"))

    import_register(admin, site, "Area,Asset,Tag\nYard,Feed pump,p-1")

    nodes = {node.name: node for node in list_records(Node)}
    assert str(nodes["Feed pump"].id) == asset["id"]
    assert nodes["Feed pump"].parent_id == nodes["Yard"].id


def test_asset_in_a_deleted_area_is_created_again(admin, records):
    admin.delete(f"/nodes/{records.area['id']}")

    summary = import_register(admin, records.site, "Area,Asset\nHall,Pump")

    assert get_counts(summary, "created") == {"area": 1, "asset": 1}


def test_new_point_is_appended_to_an_existing_route(admin, records, list_records):
    import_register(admin, records.site, f"{POINT_HEADER}Hall,Pump,Seal,visual,,,,weekly")

    point_ids = {point.name: point.id for point in list_records(Point)}
    [route] = list_records(Route)
    assert route.point_ids == [point_ids["Motor DE H"], point_ids["Seal"]]


def test_new_visual_point_starts_with_warn_3_and_alarm_4(admin, site, list_records):
    import_register(admin, site, "Asset,Point,Technique\nTank,Shell,visual")

    assert [(point.warn, point.alarm) for point in list_records(Point)] == [(3, 4)]


def test_new_point_starts_with_the_alarm_defaults_of_the_site(admin, site, list_records):
    defaults = [{"technique": "temperature", "warn": 60, "alarm": 80}]
    admin.patch(f"/sites/{site['id']}", json={"alarmDefaults": defaults})

    import_register(admin, site, "Asset,Point,Technique\nTank,Outlet,temperature")

    assert [(point.warn, point.alarm) for point in list_records(Point)] == [(60, 80)]


def test_new_rotating_asset_requires_rpm(admin, site):
    summary = preview_import(admin, site, "Asset,Type\nFan,rotating")["summary"]

    assert [problem["code"] for problem in summary["problems"]] == ["rpm_required"]


def test_name_that_matches_two_assets_is_a_problem(admin, site):
    for _ in range(2):
        create_record(admin, "/nodes", build_asset(site))

    summary = preview_import(admin, site, "Asset,RPM\nPump,990")["summary"]

    assert [problem["code"] for problem in summary["problems"]] == ["ambiguous_record"]


def test_problem_that_arises_after_the_preview_stops_the_whole_import(admin, records, list_records):
    rows = "Hall,Pump,Seal,visual,,,,\nHall,Pump,Motor DE H,vibration,H,6,,"
    job = preview_import(admin, records.site, POINT_HEADER + rows)
    admin.patch(f"/points/{records.point['id']}", json={"alarm": 5})

    summary = confirm_import(admin, job)["summary"]

    assert [problem["code"] for problem in summary["problems"]] == ["limit_order"]
    assert [point.name for point in list_records(Point)] == ["Motor DE H"]


def test_confirm_returns_409_for_a_preview_with_problems(admin, site):
    job = preview_import(admin, site, "Asset,RPM\nPump,fast")

    assert admin.post(f"/jobs/{job['id']}/confirm").status_code == 409


def test_repeated_confirm_returns_the_result_of_the_first(admin, site):
    job = preview_import(admin, site, SAMPLE)

    assert confirm_import(admin, job) == confirm_import(admin, job)


def test_import_returns_403_for_an_analyst(analyst, site):
    response = analyst.post(f"/sites/{site['id']}/imports", files={"file": SAMPLE})

    assert response.status_code == 403


@pytest.mark.parametrize(("options", "expected_count"), [([], 10), (["--dry-run"], 0)])
def test_import_register_command_writes_unless_it_is_a_dry_run(
    site, list_records, options, expected_count
):
    arguments = ["import-register", str(SAMPLE_PATH), "--site", site["id"], *options]

    result = CliRunner().invoke(cli.app, arguments)

    assert "points: 10 created, 0 updated, 0 unchanged" in result.stdout
    assert len(list_records(Point)) == expected_count
