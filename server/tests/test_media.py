from uuid import UUID

import pytest

from tests.factories import JPEG_CONTENT, upload_media
from trunnion.media.storage import get_media_path


@pytest.fixture
def missing_file_key(technician, site, settings):
    """Return the key of a row without a file, as after an incomplete restore."""
    key = upload_media(technician, site).json()["key"]
    get_media_path(settings.media_directory, UUID(key)).unlink()
    return key


def test_download_returns_uploaded_content(technician, site):
    key = upload_media(technician, site).json()["key"]

    assert technician.get(f"/media/{key}").content == JPEG_CONTENT


def test_repeated_upload_keeps_first_content(technician, site):
    key = upload_media(technician, site).json()["key"]
    upload_media(technician, site, content=JPEG_CONTENT + b"changed", key=key)

    assert technician.get(f"/media/{key}").content == JPEG_CONTENT


def test_upload_refuses_unknown_content(technician, site):
    assert upload_media(technician, site, content=b"<html>").json()["field"] == "file"


def test_download_is_hidden_from_other_site(technician, other_records):
    assert technician.get(f"/media/{other_records.photo['key']}").status_code == 404


def test_download_of_missing_file_returns_404(technician, missing_file_key):
    assert technician.get(f"/media/{missing_file_key}").status_code == 404


def test_repeated_upload_replaces_missing_file(technician, site, missing_file_key):
    upload_media(technician, site, key=missing_file_key)

    assert technician.get(f"/media/{missing_file_key}").content == JPEG_CONTENT
