from uuid import uuid4

from tests.support.accounts import get_used_quota
from tests.support.media_files import create_audio, post_dictation
from tests.support.migrations import run_migration
from tests.support.population import dump_database


def test_migration_keeps_every_earlier_row(app, create_populated_account, session):
    create_populated_account()
    expected_rows = dump_database(session) | {"dictations": set()}
    run_migration(app, "0003", "downgrade")

    run_migration(app, "0003")

    assert dump_database(session) == expected_rows


def test_account_from_before_the_migration_can_dictate(app, account):
    run_migration(app, "0003", "downgrade")
    post_dictation(account, create_audio(1))

    run_migration(app, "0003")
    post_dictation(account, create_audio(1), id=uuid4())

    assert get_used_quota(account, "dictation") == 2
