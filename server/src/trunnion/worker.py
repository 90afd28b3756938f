"""The Celery application."""

from typing import Any

from celery import Celery
from celery.signals import setup_logging

from trunnion.logs import configure_logging
from trunnion.settings import DatabaseSettings, Settings

# The modules that define tasks. Importing the routers registers every model.
TASK_MODULES = [
    "trunnion.routers",
    "trunnion.cleanup",
    "trunnion.jobs.tasks",
    "trunnion.magic_links.tasks",
]

INTERVAL_SECONDS_BY_TASK = {
    "trunnion.magic_links.tasks.resend_dropped_mail": 60,
    "trunnion.cleanup.delete_expired_rows": 300,
    "trunnion.jobs.tasks.clean_up_jobs": 300,
}


def load_celery_config() -> dict[str, Any]:
    database_url = DatabaseSettings().sqlalchemy_url.render_as_string(hide_password=False)
    return {
        # Celery gives the CELERY_BROKER_URL environment variable precedence over this value.
        "broker_url": f"sqla+{database_url}",
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
        # Remote control needs fanout, which the PostgreSQL transport does not have.
        "worker_enable_remote_control": False,
        # Every periodic task has a fixed interval, so the scheduler needs no state file.
        "beat_scheduler": "celery.beat:Scheduler",
        "beat_schedule": {
            task: {"task": task, "schedule": interval_seconds}
            for task, interval_seconds in INTERVAL_SECONDS_BY_TASK.items()
        },
    }


celery_app = Celery("trunnion", include=TASK_MODULES)
# Called on first use, so that importing this module needs no environment.
celery_app.add_defaults(load_celery_config)


@setup_logging.connect
def configure_worker_logging(**kwargs: Any) -> None:
    configure_logging(Settings().log_level)


def run_worker(concurrency: int, has_scheduler: bool) -> None:
    arguments = ["--quiet", "worker", f"--concurrency={concurrency}"]
    arguments += ["--without-gossip", "--without-mingle", "--without-heartbeat"]
    celery_app.worker_main([*arguments, "--beat"] if has_scheduler else arguments)
