from tests.factories import JPEG_CONTENT, upload_media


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
