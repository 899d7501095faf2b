import dataclasses

import pytest

from dev.app import create_dev_app
from dev.services import create_dev_services
from octavo.database import db
from tests.support.accounts import create_signed_in_client


@pytest.fixture(scope="module")
def second_app(settings):
    """Another API process, as far as shared state goes. It has room for one stream."""
    settings = settings.model_copy(update={"max_chat_stream_count": 1})
    app = create_dev_app(settings, create_dev_services(settings))
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def second_device(second_app, account):
    """`account`, served by `second_app`."""
    return dataclasses.replace(account, client=create_signed_in_client(second_app, account.token))
