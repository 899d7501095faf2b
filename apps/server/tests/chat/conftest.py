import dataclasses

import pytest

from tests.support.accounts import create_signed_in_client


@pytest.fixture
def second_device(second_app, account):
    """`account`, served by `second_app`."""
    return dataclasses.replace(account, client=create_signed_in_client(second_app, account.token))
