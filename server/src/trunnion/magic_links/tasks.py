from uuid import UUID

import structlog
from kombu.exceptions import KombuError
from sqlalchemy.exc import SQLAlchemyError

from trunnion.database import run_with_session
from trunnion.magic_links.delivery import deliver_magic_link, list_due_link_ids
from trunnion.settings import WorkerSettings
from trunnion.worker import celery_app

logger = structlog.get_logger(__name__)


@celery_app.task
def send_magic_link(link_id: str) -> None:
    settings = WorkerSettings()
    run_with_session(lambda session: deliver_magic_link(session, UUID(link_id), settings))


def enqueue_magic_link(link_id: UUID) -> None:
    """Call this after the link's row has committed. After a failure, beat sends the mail."""
    try:
        send_magic_link.delay(str(link_id))
    except (KombuError, SQLAlchemyError) as error:
        logger.warning("enqueue_failed", magic_link_id=str(link_id), cause=str(error))


@celery_app.task
def resend_dropped_mail() -> None:
    """Enqueue the mail that a killed worker, the broker or the SMTP server dropped."""
    for link_id in run_with_session(list_due_link_ids):
        enqueue_magic_link(link_id)
