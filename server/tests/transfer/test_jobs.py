from datetime import timedelta

import pytest
from sqlalchemy import update

from tests.factories import create_record
from tests.transfer.support import PERIOD_REQUEST, build_export, get_job, preview_import
from trunnion.jobs import tasks
from trunnion.jobs.models import Job
from trunnion.jobs.storage import get_job_directory, get_upload_path
from trunnion.schemas import get_current_time

pytestmark = pytest.mark.usefixtures("worker")


@pytest.fixture
def job(admin, site):
    return create_record(admin, f"/sites/{site['id']}/exports", build_export("register"))


def backdate_job(session, job, age, **values):
    updated_at = get_current_time() - age
    session.execute(update(Job).filter_by(id=job["id"]).values(updated_at=updated_at, **values))
    session.commit()


def test_finished_job_describes_its_file(admin, job):
    file = get_job(admin, job)["file"]

    assert (file["name"], file["mimeType"]) == ("mill-asset-register-2026-03-31.csv", "text/csv")


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_job_is_hidden_from_another_member_of_the_site(analyst, job, suffix):
    assert analyst.get(f"/jobs/{job['id']}{suffix}").status_code == 404


@pytest.mark.parametrize(
    ("name", "body"), [("exports", build_export("register")), ("reports", PERIOD_REQUEST)]
)
def test_job_for_another_site_returns_404(other_admin, site, name, body):
    assert other_admin.post(f"/sites/{site['id']}/{name}", json=body).status_code == 404


def test_exception_marks_the_job_as_failed(admin, site, settings):
    job = preview_import(admin, site, "Asset,RPM\nPump,1480")
    get_upload_path(settings.media_directory, job["id"]).unlink()

    with pytest.raises(FileNotFoundError):
        admin.post(f"/jobs/{job['id']}/confirm")

    assert get_job(admin, job)["status"] == "failed"


def test_clean_up_fails_a_job_whose_worker_died(admin, job, session):
    backdate_job(session, job, timedelta(minutes=16), status="running")

    tasks.clean_up_jobs()

    assert get_job(admin, job)["status"] == "failed"


def test_clean_up_deletes_an_old_job_with_its_files(admin, job, session, settings):
    backdate_job(session, job, timedelta(hours=25))

    tasks.clean_up_jobs()

    assert admin.get(f"/jobs/{job['id']}").status_code == 404
    assert not get_job_directory(settings.media_directory, job["id"]).exists()
