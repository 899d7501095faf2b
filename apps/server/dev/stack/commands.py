"""The `python -m` arguments of each development process."""

from pathlib import Path

CELERY_COMMAND = ["celery", "--quiet", "--app", "dev.worker"]
MIGRATE_COMMAND = ["flask", "--app", "dev.wsgi", "db", "upgrade"]


def build_stand_in_command(port: int) -> list[str]:
    return ["dev.stand_in", "--port", str(port)]


def build_api_command(port: int, address: str = "127.0.0.1") -> list[str]:
    return ["gunicorn", "dev.wsgi:app", "--bind", f"{address}:{port}", "--workers", "1"]


def build_worker_command(queue: str, concurrency: int = 2) -> list[str]:
    return [
        *CELERY_COMMAND,
        "worker",
        f"--queues={queue}",
        f"--concurrency={concurrency}",
        "--without-gossip",
        "--without-mingle",
    ]


def build_scheduler_command(data_directory: Path) -> list[str]:
    return [*CELERY_COMMAND, "beat", f"--schedule={data_directory / 'schedule'}"]
