"""Create extensions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("btree_gist", "pg_trgm"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
