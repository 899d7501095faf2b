"""Fixtures shared by all tests. Each test process has its own database and Redis key prefix."""

import dataclasses
import os
from unittest import mock

import pytest
from sqlalchemy.orm import Session

from dev.accounts import create_user
from dev.app import create_dev_app
from dev.services import create_dev_services
from dev.settings import DevSettings
from dev.stack.environment import create_temporary_environment
from dev.stand_in.app import create_app as create_stand_in_app
from dev.stand_in.background import serve_in_background
from octavo.accounts.sessions import create_session_token
from octavo.database import Base, db
from tests.support.accounts import Account, create_signed_in_client
from tests.support.population import populate_account
from tests.support.seaweedfs import serve_s3
from tests.support.stand_in import StandInClient
from tests.support.tasks import TaskRunner


@pytest.fixture(scope="session")
def stand_in_client():
    with serve_in_background(create_stand_in_app(token_interval_ms=0)) as url:
        yield StandInClient(url)


@pytest.fixture
def stand_in(stand_in_client):
    """The AI stand-in and mail inbox, with no fault configured and no recorded request."""
    stand_in_client.reset()
    return stand_in_client


@pytest.fixture(scope="session")
def environment(stand_in_client):
    """The variables from which this process, or a child process, builds the test settings."""
    with create_temporary_environment() as variables:
        yield variables | {"STAND_IN_URL": stand_in_client.url}


@pytest.fixture(scope="session")
def settings(environment):
    with mock.patch.dict(os.environ, environment, clear=True):
        return DevSettings()


@pytest.fixture(scope="session")
def shared_app(settings):
    app = create_dev_app(settings, create_dev_services(settings))
    app.extensions["celery"].loader.import_default_modules()
    with app.app_context():
        Base.metadata.create_all(db.engine)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="module")
def second_app(settings):
    """Another API process, as far as shared state goes. It has room for one stream."""
    settings = settings.model_copy(update={"max_chat_stream_count": 1})
    app = create_dev_app(settings, create_dev_services(settings))
    yield app
    with app.app_context():
        db.engine.dispose()


def delete_all_data(app):
    with app.app_context():
        tables = reversed(Base.metadata.sorted_tables)
        # Deleting users first takes the locks in the order that the application does.
        names = ["users", *(table.name for table in tables)]
        db.session.connection().exec_driver_sql(";".join(f"DELETE FROM {name}" for name in names))
        db.session.commit()
    redis = app.extensions["redis"]
    for key in redis.scan_iter(f"{app.extensions['settings'].redis_key_prefix}*", count=10_000):
        # Kombu declares the routing of a queue once per connection.
        if b"_kombu.binding" not in key:
            redis.delete(key)
    app.extensions["services"].storage.delete_prefix("users/")


@pytest.fixture
def app(shared_app, stand_in):
    """The application, with no data. Call services inside `with app.app_context():`."""
    delete_all_data(shared_app)
    shared_app.extensions["celery"].set_current()
    shared_app.extensions["celery"].set_default()
    return shared_app


@pytest.fixture
def override_settings(app, monkeypatch):
    """Changes what `get_settings()` returns for one test: `override_settings(chat=None)`."""

    def replace_settings(**values):
        settings = app.extensions["settings"].model_copy(update=values)
        monkeypatch.setitem(app.extensions, "settings", settings)

    return replace_settings


@pytest.fixture
def override_services(app, monkeypatch):
    """Changes what `get_services()` returns for one test: `override_services(mailer=...)`."""

    def replace_services(**values):
        services = dataclasses.replace(app.extensions["services"], **values)
        monkeypatch.setitem(app.extensions, "services", services)

    return replace_services


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def create_account(app):
    """Creates a signed-in user. Takes the arguments of `dev.accounts.create_user`."""

    def create_signed_in_account(**options):
        with app.app_context():
            user = create_user(**options)
            token = create_session_token(user)
            db.session.commit()
        return Account(user.id, user.email, token, create_signed_in_client(app, token))

    return create_signed_in_account


@pytest.fixture
def account(create_account):
    """A free user who has given AI consent."""
    return create_account()


@pytest.fixture
def pro_account(create_account):
    return create_account(is_pro=True)


@pytest.fixture
def session(app):
    """A session outside the application. Each statement commits at once and holds no lock."""
    with app.app_context():
        engine = db.engine.execution_options(isolation_level="AUTOCOMMIT")
    with Session(engine) as session:
        yield session


@pytest.fixture
def storage(app):
    return app.extensions["services"].storage


@pytest.fixture
def tasks(app):
    """Nothing runs in the background: call `tasks.run_queued()`."""
    return TaskRunner(app.extensions["celery"])


@pytest.fixture
def create_populated_account(app, create_account, tasks):
    """Creates a Pro user with rows in every table, and returns it with its IDs by resource."""

    def create_and_populate_account(text="Sample text"):
        account = create_account(is_pro=True)
        return account, populate_account(app, account, tasks, text)

    return create_and_populate_account


@pytest.fixture(scope="session")
def s3_settings(tmp_path_factory):
    """A bucket on a real S3 server, for tests marked `integration`."""
    with serve_s3(tmp_path_factory.mktemp("s3")) as settings:
        yield settings
