"""The modules that each domain contributes to the API and the workers."""

from datetime import timedelta

# Each module defines `blueprint`.
ROUTE_MODULES = [
    "octavo.characters.routes",
    "octavo.chat.routes",
    "octavo.voice.routes",
    "octavo.documents.routes",
    "octavo.health",
    "octavo.client_config",
    "octavo.accounts.routes",
    "octavo.billing.routes",
    "octavo.jobs.routes",
    "octavo.media.routes",
    "octavo.transcripts.routes",
    "octavo.search.routes",
]

TASK_MODULES: list[str] = [
    "octavo.chat.tasks",
    "octavo.jobs.tasks",
    "octavo.media.tasks",
    "octavo.voice.tasks",
]

PERIODIC_TASKS: dict[str, timedelta] = {
    "octavo.chat.tasks.fail_expired_answers": timedelta(seconds=10),
    "octavo.jobs.tasks.recover_stalled_jobs": timedelta(seconds=10),
    "octavo.jobs.tasks.delete_expired_jobs": timedelta(hours=1),
    "octavo.media.tasks.delete_expired_photos": timedelta(minutes=10),
    "octavo.voice.tasks.delete_expired_narrations": timedelta(hours=1),
}
