"""Finds the modules that plug a feature package into the server.

| Module         | Exports                                                      |
| -------------- | ------------------------------------------------------------ |
| `models`       | its tables                                                   |
| `listeners`    | SQLAlchemy session events                                    |
| `routes`       | `router`, served under `/api/v1`                             |
| `admin_routes` | `router`, served under `/api/v1/admin`                       |
| `root_routes`  | `router`, served at the root: files and pages for a browser  |
| `jobs`         | `JOBS`, run by the worker                                    |
| `commands`     | `cli`, added to `python -m tilia`                            |
"""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import tilia


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `tilia.<feature>.<module_name>` of each feature that has it, alphabetically."""
    module_paths = [
        f"tilia.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(tilia.__path__)
        if package.ispkg and package.name != "core"
    ]
    return [import_module(path) for path in module_paths if find_spec(path)]


def load_models() -> None:
    """Register all tables and session events."""
    import_module("tilia.core.rate_limit")
    import_module("tilia.core.response_cache")
    import_feature_modules("models")
    import_feature_modules("listeners")
