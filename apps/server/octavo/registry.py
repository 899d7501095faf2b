"""The modules that each domain contributes to the API and the workers."""

from datetime import timedelta

# Each module defines `blueprint`.
ROUTE_MODULES = [
    "octavo.documents.routes",
    "octavo.health",
    "octavo.search.routes",
]

TASK_MODULES: list[str] = []

PERIODIC_TASKS: dict[str, timedelta] = {}
