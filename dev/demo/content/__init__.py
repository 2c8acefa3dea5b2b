"""Longer demo texts, kept as TOML files in this directory."""

import tomllib
from pathlib import Path
from typing import Any

ContentItem = dict[str, Any]


def load_items(name: str) -> list[ContentItem]:
    with (Path(__file__).parent / f"{name}.toml").open("rb") as file:
        items: list[ContentItem] = tomllib.load(file)["items"]
    return items
