"""The SQLAlchemy extension and the declarative base of every model."""

from datetime import UTC, datetime
from enum import StrEnum
from pathlib import Path
from typing import ClassVar

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ExceptionContext, MetaData, Text, event, make_url
from sqlalchemy.orm import DeclarativeBase

from octavo.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, object]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that adding a member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=_list_enum_values),
    }


# Rows stay readable after commit, so serializing a response needs no further query or connection.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def _redact_database_error(context: ExceptionContext) -> None:
    """Keep only the first line of PostgreSQL's message: the others quote row values."""
    for error in (context.original_exception, context.sqlalchemy_exception):
        if error is not None and error.args:
            error.args = (str(error.args[0]).partition("\n")[0],)


def init_database(app: Flask, settings: Settings) -> None:
    # SQLAlchemy selects psycopg 3 for a plain postgresql:// URL.
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg2")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "pool_pre_ping": True,
        "pool_use_lifo": True,
        # Bound parameters are users' content, and exception messages are logged.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "handle_error", _redact_database_error)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
