import pytest

from trunnion.jobs import tasks


@pytest.fixture
def worker(monkeypatch, settings):
    """Run each job in this process, before the request that starts it returns."""
    monkeypatch.setattr(tasks, "Settings", lambda: settings)
    monkeypatch.setattr(tasks.run_job, "delay", tasks.run_job.run)
