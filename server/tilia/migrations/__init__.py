from pathlib import Path

from alembic import command
from alembic.config import Config


def upgrade_database() -> None:
    config = Config()
    config.set_main_option("script_location", str(Path(__file__).parent))
    command.upgrade(config, "head")
