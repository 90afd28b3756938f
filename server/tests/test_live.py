import asyncio
import time
from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from tests.factories import build_asset, create_record
from trunnion.app import create_app
from trunnion.database import create_database_engine
from trunnion.sync import live
from trunnion.sync.service import rotate_epoch

LISTENER_PIDS = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'"
)


def list_listener_pids(engine):
    with engine.connect() as connection:
        return set(connection.scalars(LISTENER_PIDS))


def wait_for_listeners(engine, count, ignored_pids=frozenset()):
    while len(list_listener_pids(engine) - ignored_pids) < count:
        time.sleep(0.05)


@pytest.fixture(scope="module")
def second_worker(anonymous, settings, engine):
    """An application with its own event loop and connections, which shares only the database."""
    with TestClient(create_app(settings)) as client:
        wait_for_listeners(engine, 2)
        yield client


@pytest.fixture
def short_heartbeat(monkeypatch):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


@contextmanager
def open_socket(worker, client):
    with worker.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": client.headers["Authorization"].split()[1]})
        yield socket


def get_close_code(socket):
    try:
        while True:
            socket.receive_json()
    except WebSocketDisconnect as error:
        return error.code


def test_first_message_holds_version_of_each_site(second_worker, technician, site):
    with open_socket(second_worker, technician) as socket:
        assert socket.receive_json() == {"versions": {site["id"]: site["version"]}}


def test_write_through_one_worker_reaches_socket_on_another(
    second_worker, technician, admin, site, monkeypatch
):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 3600)
    with open_socket(second_worker, technician) as socket:
        socket.receive_json()

        asset = create_record(admin, "/nodes", build_asset(site))

        assert socket.receive_json() == {"versions": {site["id"]: asset["version"]}}


def test_socket_gets_nothing_of_another_site(
    second_worker, technician, admin, site, other_admin, other_records
):
    with open_socket(second_worker, technician) as socket:
        socket.receive_json()

        create_record(other_admin, "/nodes", build_asset(other_records.site))
        create_record(admin, "/nodes", build_asset(site))

        assert socket.receive_json()["versions"].keys() == {site["id"]}


@pytest.mark.usefixtures("short_heartbeat")
def test_heartbeat_repeats_versions(second_worker, technician):
    with open_socket(second_worker, technician) as socket:
        assert socket.receive_json() == socket.receive_json()


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "{}", "not JSON"])
def test_invalid_first_message_closes_socket(second_worker, message):
    with second_worker.websocket_connect("/live") as socket:
        socket.send_text(message)

        assert get_close_code(socket) == 4401


def test_missing_first_message_closes_socket(second_worker, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with second_worker.websocket_connect("/live") as socket:
        assert get_close_code(socket) == 4401


@pytest.mark.usefixtures("short_heartbeat")
def test_deactivation_closes_socket(second_worker, technician, session):
    with open_socket(second_worker, technician) as socket:
        socket.receive_json()

        technician.user.is_active = False
        session.commit()

        assert get_close_code(socket) == 4401


def test_worker_listens_again_after_losing_its_connection(
    second_worker, technician, admin, site, engine, session
):
    pids = list_listener_pids(engine)
    for pid in pids:
        session.execute(text("SELECT pg_terminate_backend(:pid)"), {"pid": pid})
    wait_for_listeners(engine, len(pids), ignored_pids=pids)

    with open_socket(second_worker, technician) as socket:
        socket.receive_json()
        asset = create_record(admin, "/nodes", build_asset(site))

        assert socket.receive_json() == {"versions": {site["id"]: asset["version"]}}


def test_rotated_epoch_expires_sync_cursor(technician, site, settings):
    since = technician.get(f"/sites/{site['id']}/tree").json()["syncCursor"]

    async def commit_rotation():
        engine = create_database_engine(settings)
        async with AsyncSession(engine) as session, session.begin():
            await rotate_epoch(session)
        await engine.dispose()

    asyncio.run(commit_rotation())

    response = technician.get(f"/sites/{site['id']}/changes", params={"since": since})
    assert response.json()["code"] == "sync_cursor_expired"
