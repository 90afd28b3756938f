import csv
import io
from zipfile import ZipFile

import pytest

from tests.factories import (
    build_action,
    build_area,
    build_asset,
    build_point,
    build_reading,
    build_site,
    create_record,
)
from tests.transfer.support import (
    SAMPLE_PATH,
    build_export,
    export_file,
    import_register,
    preview_import,
)
from trunnion.exports import service

pytestmark = pytest.mark.usefixtures("worker")


def export_rows(client, site, content, delimiter=",", **overrides):
    text = export_file(client, site, content, **overrides).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=delimiter))


@pytest.mark.parametrize("language", ["en", "es", "de"])
def test_register_round_trips_into_an_empty_site(admin, site, language):
    import_register(admin, site, SAMPLE_PATH.read_bytes())
    content = export_file(admin, site, "register", language=language)
    empty_site = create_record(admin, "/sites", build_site())

    import_register(admin, empty_site, content)

    assert export_file(admin, empty_site, "register", language=language) == content


@pytest.mark.parametrize("name", ["=1+1", "'=1", "-20 store", 'A > B | "C", D;', "Two  spaces"])
def test_exported_register_changes_nothing_whatever_the_names(admin, site, name):
    area = create_record(admin, "/nodes", build_area(site, name=name))
    asset = create_record(admin, "/nodes", build_asset(site, name=name, parentId=area["id"]))
    create_record(admin, "/points", build_point(asset, name=name, warn=1.125, alarm=None))

    summary = preview_import(admin, site, export_file(admin, site, "register"))["summary"]

    assert (summary["problems"], summary["changes"]) == ([], [])


@pytest.mark.parametrize("title", ["=SUM(A1)", "+49 call", "-check", "@lead"])
def test_text_that_looks_like_a_formula_stays_text(admin, site, title):
    asset = create_record(admin, "/nodes", build_asset(site))
    create_record(admin, "/actions", build_action(asset, title=title))

    assert [row["Action"] for row in export_rows(admin, site, "actions")] == [f"'{title}"]


def test_negative_number_stays_a_number(admin, records):
    body = build_point(records.asset, technique="temperature", unit="°C")
    point = create_record(admin, "/points", body)
    create_record(admin, "/readings", build_reading(point, overall=-5.5))

    rows = export_rows(admin, records.site, "readings", pointId=point["id"])

    assert [row["Value"] for row in rows] == ["-5.5"]


def test_readings_use_the_units_of_the_user(admin, records):
    [row] = export_rows(admin, records.site, "readings", velocityUnit="in/s")

    assert (row["Value"], row["Unit"]) == ("0.098425197", "in/s")


def test_german_export_has_semicolons_and_decimal_commas(admin, records):
    [row] = export_rows(admin, records.site, "readings", delimiter=";", language="de")

    assert row["Wert"] == "2,5"


def test_period_covers_whole_days_of_the_time_zone(admin, records):
    for time in ["2026-02-09T22:59:59Z", "2026-02-09T23:00:00Z", "2026-02-10T23:00:00Z"]:
        create_record(admin, "/readings", build_reading(records.point, takenAt=time))
    period = {"timeZone": "Europe/Berlin", "startDate": "2026-02-10", "endDate": "2026-02-10"}

    rows = export_rows(admin, records.site, "readings", **period)

    assert [row["Time (Europe/Berlin)"] for row in rows] == ["2026-02-10 00:00:00"]


@pytest.mark.parametrize("content", ["readings", "actions"])
def test_asset_scope_leaves_out_other_assets(admin, records, content):
    other_asset = create_record(admin, "/nodes", build_asset(records.site, name="Fan"))

    assert export_rows(admin, records.site, content, assetId=other_asset["id"]) == []


def test_deleted_reading_is_left_out(admin, records):
    admin.delete(f"/readings/{records.reading['id']}")

    assert export_rows(admin, records.site, "readings") == []


def test_large_export_is_a_zip_archive(admin, records, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNCOMPRESSED_BYTES", 10)

    archive = ZipFile(io.BytesIO(export_file(admin, records.site, "readings")))

    assert archive.namelist() == ["mill-readings-2026-03-31.csv"]


@pytest.mark.parametrize(
    "overrides",
    [{"startDate": "2026-04-01"}, {"timeZone": "Mars/Base"}, {"timeZone": "a/" * 3000 + "b"}],
)
def test_invalid_period_returns_422(admin, site, overrides):
    body = build_export("readings", **overrides)

    assert admin.post(f"/sites/{site['id']}/exports", json=body).status_code == 422
