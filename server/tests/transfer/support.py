import csv
import io
from pathlib import Path

import openpyxl

from tests.factories import create_record

SAMPLE_PATH = Path(__file__).parents[3] / "docs" / "examples" / "register.csv"
SAMPLE_TEXT = SAMPLE_PATH.read_text(encoding="utf-8")

PERIOD_REQUEST = {
    "language": "en",
    "velocityUnit": "mm/s",
    "temperatureUnit": "°C",
    "timeZone": "UTC",
    "startDate": "2026-02-01",
    "endDate": "2026-03-31",
}


def encode_csv(rows, delimiter=","):
    file = io.StringIO()
    csv.writer(file, delimiter=delimiter).writerows(rows)
    return file.getvalue().encode()


def encode_workbook(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    file = io.BytesIO()
    workbook.save(file)
    return file.getvalue()


def get_job(client, job):
    return client.get(f"/jobs/{job['id']}").json()


def preview_import(client, site, content):
    response = client.post(f"/sites/{site['id']}/imports", files={"file": content})
    assert response.status_code == 200, response.text
    return get_job(client, response.json())


def confirm_import(client, job):
    return get_job(client, create_record(client, f"/jobs/{job['id']}/confirm", None))


def import_register(client, site, content):
    return confirm_import(client, preview_import(client, site, content))["summary"]


def download_file(client, path, body):
    response = client.get(f"/jobs/{create_record(client, path, body)['id']}/file")
    assert response.status_code == 200, response.text
    return response.content


def build_export(content, **overrides):
    return PERIOD_REQUEST | {"content": content, "assetId": None, "pointId": None} | overrides


def export_file(client, site, content, **overrides):
    return download_file(client, f"/sites/{site['id']}/exports", build_export(content, **overrides))
