import os
import socket
from email import message_from_bytes, policy
from uuid import uuid4

import psycopg
import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, delete, make_url
from sqlalchemy.orm import Session

from tests.factories import build_site, create_record, create_site_records
from trunnion import cli
from trunnion.app import create_app
from trunnion.auth.models import AuthSession
from trunnion.auth.tokens import create_access_token
from trunnion.magic_links import tasks
from trunnion.rate_limits.models import AttemptCounter
from trunnion.schemas import get_current_time
from trunnion.settings import Settings
from trunnion.users.models import User

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")


@pytest.fixture(scope="session")
def database_url():
    """Create a migrated database for this test run on the server of DATABASE_URL."""
    name = f"trunnion_test_{uuid4().hex}"
    try:
        connection = psycopg.connect(SERVER_URL, dbname="postgres", autocommit=True)
    except psycopg.OperationalError:
        pytest.exit("PostgreSQL is unreachable: start it, or set DATABASE_URL to its address.", 1)
    with connection, pytest.MonkeyPatch.context() as monkeypatch:
        connection.execute(f"CREATE DATABASE {name}")
        url = make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
        monkeypatch.setenv("DATABASE_URL", url)
        cli.migrate()
        yield url
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key=uuid4().hex + uuid4().hex,
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_engine(settings.sqlalchemy_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture(scope="session")
def anonymous(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture(autouse=True)
def reset_rate_limits(session):
    session.execute(delete(AttemptCounter))
    session.commit()


class MailCollector:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def worker_environment(settings, monkeypatch):
    """Set and return the environment variables of a worker. Its SMTP port is free."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        _, smtp_port = server.getsockname()
    variables = {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": "https://cm.example.com",
        "MAIL_FROM": "Trunnion <trunnion@example.com>",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
def mails(worker_environment, monkeypatch):
    """Run mail tasks as they are enqueued, and return the list that an SMTP server fills."""
    monkeypatch.setattr(tasks.send_magic_link, "delay", tasks.send_magic_link)
    collector = MailCollector()
    controller = Controller(collector, "127.0.0.1", int(worker_environment["SMTP_PORT"]))
    controller.start()
    yield collector.messages
    controller.stop()


@pytest.fixture
def create_client(anonymous, session, settings):
    """Return a function that creates a user and a client that is signed in as that user."""

    def create(role, site_ids=()):
        user = User(
            email=f"{uuid4().hex}@example.com", display_name=role, role=role, site_ids=[*site_ids]
        )
        session.add(user)
        session.flush()
        auth_session = AuthSession(
            user_id=user.id, refresh_token_hash=uuid4().hex, expires_at=get_current_time()
        )
        session.add(auth_session)
        session.commit()
        access_token = create_access_token(auth_session.id, settings)
        client = TestClient(anonymous.app, headers={"Authorization": f"Bearer {access_token}"})
        # The connection pool belongs to the event loop that started the application.
        client.portal = anonymous.portal
        client.user = user
        return client

    return create


@pytest.fixture
def admin(create_client):
    return create_client("admin")


@pytest.fixture
def site(admin):
    return create_record(admin, "/sites", build_site())


@pytest.fixture
def analyst(create_client, site):
    return create_client("analyst", [site["id"]])


@pytest.fixture
def technician(create_client, site):
    return create_client("technician", [site["id"]])


@pytest.fixture
def records(admin, site):
    return create_site_records(admin, site)


@pytest.fixture
def other_admin(create_client):
    return create_client("admin")


@pytest.fixture
def other_records(other_admin):
    return create_site_records(other_admin, create_record(other_admin, "/sites", build_site()))
