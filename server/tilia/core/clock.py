from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current instant. Queries use this, never the database's clock."""
    return datetime.now(UTC)
