"""The fictional district of Linden Hill, with dates relative to today."""

from importlib import import_module
from importlib.util import find_spec

from tilia.core.database import open_transaction

# Modules of `dev.demo` in dependency order. Each exports `seed_<name>(session)`.
SEED_NAMES = (
    "district",
    "staff",
    "streets",
    "departments",
    "news",
    "events",
    "weather",
    "places",
    "cleaning",
    "officers",
    "shared_places",
    "appointments",
    "notices",
    "situations",
    "magazine",
    "reports",
    "suggestions",
    "alerts",
)


async def seed_demo_district() -> None:
    async with open_transaction() as session:
        for name in SEED_NAMES:
            if find_spec(f"dev.demo.{name}"):
                await getattr(import_module(f"dev.demo.{name}"), f"seed_{name}")(session)
