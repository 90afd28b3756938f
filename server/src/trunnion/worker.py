"""The Celery application."""

from typing import Any

from celery import Celery

from trunnion.settings import DatabaseSettings

# The modules that define tasks. Importing the routers registers every model.
TASK_MODULES = ["trunnion.routers"]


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
    }


celery_app = Celery("trunnion", include=TASK_MODULES)
# Called on first use, so that importing this module needs no environment.
celery_app.add_defaults(load_celery_config)


def run_worker(concurrency: int, has_scheduler: bool) -> None:
    arguments = ["--quiet", "worker", f"--concurrency={concurrency}"]
    arguments += ["--without-gossip", "--without-mingle", "--without-heartbeat"]
    celery_app.worker_main([*arguments, "--beat"] if has_scheduler else arguments)
