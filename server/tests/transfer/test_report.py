import io
import json
import struct
from pathlib import Path

import pytest
from PIL import Image
from pydantic.alias_generators import to_snake
from pypdf import PdfReader

from tests.factories import (
    build_action,
    build_asset,
    build_evidence,
    build_finding,
    build_point,
    build_reading,
    build_route,
    build_route_run,
    create_record,
    upload_media,
)
from tests.transfer.support import PERIOD_REQUEST, download_file
from trunnion.readings.status import Limits, get_reading_status

pytestmark = pytest.mark.usefixtures("worker")

STATUS_CASES = json.loads((Path(__file__).parents[1] / "cases" / "status.json").read_text())
IMBALANCE = {
    "fault": "imbalance",
    "stage": None,
    "component": None,
    "code": "imbalance",
    "parameters": {"frequencyHz": 24.7, "percent": 91},
}


@pytest.fixture
def add_asset(admin, site):
    """Return a function that adds an asset with one point and its reading."""

    def add(name="Pump", criticality=3, **reading_overrides):
        asset = create_record(
            admin, "/nodes", build_asset(site, name=name, criticality=criticality)
        )
        point = create_record(admin, "/points", build_point(asset))
        create_record(admin, "/readings", build_reading(point, **reading_overrides))
        return asset

    return add


@pytest.fixture
def create_report(admin, site):
    def create(**overrides):
        content = download_file(admin, f"/sites/{site['id']}/reports", PERIOD_REQUEST | overrides)
        return PdfReader(io.BytesIO(content))

    return create


def get_text(page):
    return " ".join(page.extract_text().split())


def list_asset_names(report):
    return [entry.title for entry in report.outline[1:]]


def attach_photo(client, site, asset, content):
    action = create_record(client, "/actions", build_action(asset))
    key = upload_media(client, site, content).json()["key"]
    body = build_evidence(action, {"id": None}, kind="photo", mediaKey=key)
    create_record(client, f"/actions/{action['id']}/evidence", body)


@pytest.mark.parametrize("case", STATUS_CASES)
def test_status_rule_matches_the_shared_cases(case):
    limits = Limits(**{to_snake(name): value for name, value in case["limits"].items()})

    assert get_reading_status(case["overall"], limits) == case["expected"]


def test_empty_site_has_only_the_summary(create_report):
    [page] = create_report().pages

    assert "No asset has an alarm, a warning or a finding." in get_text(page)


def test_assets_are_ordered_by_status_then_criticality(add_asset, create_report):
    add_asset("A healthy", 5, overall=1)
    add_asset("B finding", 5, overall=1, findings=[build_finding(**IMBALANCE)])
    add_asset("C warning", 5, overall=5)
    add_asset("D alarm", 2, overall=9)
    add_asset("E alarm", 4, overall=8)

    assert list_asset_names(create_report()) == ["E alarm", "D alarm", "C warning", "B finding"]


@pytest.mark.parametrize(
    "reading",
    [
        {"overall": 9, "exclusionReason": "bad_data"},
        {"overall": 9, "takenAt": "2026-04-01T00:00:00Z"},
        {"findings": [build_finding(confidence=0.49)]},
        {"findings": [build_finding(dismissedAt="2026-03-02T00:00:00Z")]},
    ],
)
def test_asset_without_a_counted_problem_has_no_section(add_asset, create_report, reading):
    add_asset(**reading)

    assert list_asset_names(create_report()) == []


def test_finding_is_worded_from_the_locale_files(add_asset, create_report):
    add_asset(findings=[build_finding(**IMBALANCE)])

    assert "24,7 Hz" in get_text(create_report(language="de").pages[1])


def test_finding_with_an_unknown_code_shows_its_stored_text(add_asset, create_report):
    add_asset(findings=[build_finding(code="future_rule", text="Cage wear.")])

    assert "Cage wear." in get_text(create_report().pages[1])


def test_values_use_the_units_of_the_user(add_asset, create_report):
    add_asset(overall=12.7)

    assert "0.500 in/s RMS" in get_text(create_report(velocityUnit="in/s").pages[0])


@pytest.mark.parametrize(("overall", "expected_text"), [(7.098, "7.098"), (7.095, "7.09")])
def test_rounded_value_does_not_contradict_its_status(
    add_asset, create_report, overall, expected_text
):
    add_asset(overall=overall)

    assert f"{expected_text} mm/s" in get_text(create_report().pages[0])


def test_markup_and_accents_in_a_name_stay_text(add_asset, create_report):
    add_asset("Gebläse <b>Ñ</b> & Łódź", overall=9)

    assert "Gebläse <b>Ñ</b> & Łódź" in get_text(create_report().pages[1])


def test_summary_stays_on_one_page_with_the_longest_texts(admin, add_asset, create_report):
    for _ in range(9):
        asset = add_asset("W" * 80, overall=9)
        action = build_action(asset, title="W" * 120, description="word\n" * 800)
        create_record(admin, "/actions", action)

    report = create_report()

    assert report.get_destination_page_number(report.outline[1]) == 1


def test_line_breaks_in_a_title_become_spaces(admin, add_asset, create_report):
    title = "Check" + "\n" * 110 + "seal"
    create_record(admin, "/actions", build_action(add_asset(overall=9), title=title))

    assert "Check seal" in get_text(create_report().pages[1])


@pytest.mark.parametrize(
    ("closed_at", "expected_count"), [("2026-03-31T23:00:00Z", 0), ("2026-04-01T00:00:00Z", 1)]
)
def test_open_actions_are_counted_at_the_end_of_the_period(
    admin, add_asset, create_report, closed_at, expected_count
):
    create_record(admin, "/actions", build_action(add_asset(), status="closed", closedAt=closed_at))

    assert f"{expected_count} Open actions" in get_text(create_report().pages[0])


def test_route_compliance_is_the_share_of_due_measurements(admin, records, create_report):
    route = create_record(admin, "/routes", build_route(records.point, name="Fortnight"))
    finished_run = build_route_run(route, finishedAt="2026-03-02T08:00:00Z")
    run = create_record(admin, "/route-runs", finished_run)
    create_record(admin, "/readings", build_reading(records.point, routeRunId=run["id"]))

    assert "Fortnight 4 1 25%" in get_text(create_report().pages[0])


def test_spectrum_is_drawn_from_its_file(admin, site, add_asset, create_report):
    velocities = [0.0] * 10 + [9.0] + [0.0] * 390
    content = struct.pack("<4sIId1203f", b"TRSP", 1, 401, 2.5, *velocities * 3)
    add_asset(overall=9, spectrumKey=upload_media(admin, site, content).json()["key"])

    assert "Spectrum of Mar 1, 2026" in get_text(create_report().pages[1])


@pytest.mark.parametrize(
    ("resolution_hz", "velocities"), [(2.5, []), (0, [1, 2]), (2.5, [1, float("nan")])]
)
def test_damaged_spectrum_is_left_out(
    admin, site, add_asset, create_report, resolution_hz, velocities
):
    count = len(velocities)
    content = struct.pack(f"<4sIId{count}f", b"TRSP", 1, count, resolution_hz, *velocities)
    add_asset(overall=9, spectrumKey=upload_media(admin, site, content).json()["key"])

    assert "Spectrum of" not in get_text(create_report().pages[1])


def test_photo_of_an_action_is_included(admin, site, add_asset, create_report):
    jpeg = io.BytesIO()
    Image.new("RGB", (40, 30)).save(jpeg, "JPEG")
    attach_photo(admin, site, add_asset(overall=9), jpeg.getvalue())

    assert len(create_report().pages[1].images) == 1


def test_damaged_photo_does_not_fail_the_report(admin, site, add_asset, create_report):
    attach_photo(admin, site, add_asset(overall=9), b"\xff\xd8\xff\xe0 truncated")

    assert list_asset_names(create_report()) == ["Pump"]
