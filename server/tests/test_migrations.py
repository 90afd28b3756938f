import sys

from alembic import command
from alembic.config import Config

from trunnion.startup import ALEMBIC_CONFIG_PATH


def test_migrations_match_models(database_url, capsys):
    config = Config(ALEMBIC_CONFIG_PATH, stdout=sys.stdout)

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
