from fastapi.testclient import TestClient
from pydantic import SecretStr

from trunnion.app import create_app


def test_health_reports_unreachable_database(settings, tmp_path):
    database_url = SecretStr(f"postgresql:///trunnion?host={tmp_path}")

    with TestClient(
        create_app(settings.model_copy(update={"database_url": database_url}))
    ) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
