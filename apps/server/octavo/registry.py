"""The modules that each domain contributes to the API and the workers."""

from datetime import timedelta

# Each module defines `blueprint`.
ROUTE_MODULES = [
    "octavo.characters.routes",
    "octavo.chat.routes",
    "octavo.voice.routes",
    "octavo.health",
    "octavo.client_config",
    "octavo.accounts.routes",
    "octavo.billing.routes",
    "octavo.jobs.routes",
    "octavo.media.routes",
    "octavo.transcripts.routes",
    "octavo.documents.routes",
    "octavo.search.routes",
    "octavo.sync.routes",
    "octavo.privacy.routes",
    "octavo.privacy.pages",
    "octavo.privacy.commands",
]

TASK_MODULES = [
    "octavo.accounts.tasks",
    "octavo.privacy.tasks",
    "octavo.sync.tasks",
    "octavo.chat.tasks",
    "octavo.jobs.tasks",
    "octavo.media.tasks",
    "octavo.media.generation.renders",
    "octavo.voice.tasks",
]

PERIODIC_TASKS = {
    "octavo.accounts.tasks.prune_sign_in_codes": timedelta(hours=1),
    "octavo.privacy.tasks.sweep_deleted_accounts": timedelta(minutes=10),
    "octavo.privacy.tasks.sweep_orphaned_files": timedelta(minutes=5),
    "octavo.sync.tasks.prune_tombstones": timedelta(days=1),
    "octavo.chat.tasks.fail_expired_answers": timedelta(seconds=10),
    "octavo.jobs.tasks.recover_stalled_jobs": timedelta(seconds=10),
    "octavo.jobs.tasks.enqueue_missed_releases": timedelta(seconds=30),
    "octavo.jobs.tasks.delete_expired_jobs": timedelta(hours=1),
    "octavo.media.tasks.delete_expired_photos": timedelta(minutes=10),
    "octavo.voice.tasks.delete_expired_narrations": timedelta(hours=1),
    "octavo.voice.tasks.delete_expired_dictations": timedelta(minutes=10),
}

# Tasks that always run on the slow queue. A job selects its queue when it is enqueued.
SLOW_TASKS = [
    "octavo.media.generation.renders.release_render",
    "octavo.privacy.tasks.sweep_orphaned_files",
    "octavo.sync.tasks.prune_tombstones",
]
