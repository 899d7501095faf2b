from io import BytesIO

import pytest

from octavo.accounts.models import User
from octavo.database import Base
from octavo.privacy.tasks import sweep_deleted_accounts
from octavo.revisions import AccountDeletedError, increment_revision
from octavo.storage import build_user_prefix
from tests.support.assertions import assert_error
from tests.support.jobs import advance_clock, list_stored_keys, submit_job
from tests.support.population import dump_database

# Tables that do not cascade from `users`, and why.
TABLES_WITHOUT_USER_DATA = {
    "sign_in_codes": "holds keyed hashes, which expire after ten minutes",
    "pending_purges": "holds the ID of a deleted user until the final purge",
    "purchases": "holds the store's record, and loses its user_id",
}
USER_TABLES = sorted(set(Base.metadata.tables) - set(TABLES_WITHOUT_USER_DATA))


def is_deleted_with_user(table):
    return table.name == "users" or any(
        constraint.ondelete == "CASCADE"
        and not any(column.nullable for column in constraint.columns)
        and is_deleted_with_user(constraint.referred_table)
        for constraint in table.foreign_key_constraints
    )


def delete_account(account, tasks):
    assert account.client.delete("/me").status_code == 202
    tasks.run_queued()


def run_sweep(tasks):
    with advance_clock(minutes=21):
        sweep_deleted_accounts()
        tasks.run_queued()


def test_every_table_cascades_from_users():
    tables = [Base.metadata.tables[name] for name in USER_TABLES]

    assert [table.name for table in tables if not is_deleted_with_user(table)] == []


def test_populated_account_has_rows_in_every_table(create_populated_account, session):
    """A new table fails here until `populate_account` covers it, and with it the tests below."""
    create_populated_account()

    rows = dump_database(session)

    assert [name for name in USER_TABLES if not rows[name]] == []


def test_deletion_removes_exactly_the_rows_and_files_of_the_account(
    create_populated_account, session, storage, tasks
):
    create_populated_account()
    expected_rows, expected_keys = dump_database(session), list_stored_keys(storage)
    account, _ = create_populated_account()

    delete_account(account, tasks)

    rows = dump_database(session)
    assert [name for name in USER_TABLES if rows[name] != expected_rows[name]] == []
    assert list_stored_keys(storage) == expected_keys


def test_user_id_remains_nowhere_after_the_sweep(app, create_populated_account, session, tasks):
    account, _ = create_populated_account()

    delete_account(account, tasks)
    run_sweep(tasks)

    assert str(account.id) not in repr(dump_database(session))
    assert app.extensions["redis"].keys(f"*{account.id}*") == []


def test_request_is_recorded_and_revokes_the_token_before_the_purge(account, session):
    account.client.delete("/me")

    assert session.get(User, account.id).deletion_requested_at is not None
    assert_error(account.client.get("/sync"), 401, "unauthorized")


def test_no_write_can_begin_after_the_request(app, account):
    account.client.delete("/me")

    with app.app_context(), pytest.raises(AccountDeletedError):
        increment_revision(account.id)


def test_sweep_purges_an_account_whose_task_was_lost(account, session, tasks):
    account.client.delete("/me")
    tasks.take_messages()

    run_sweep(tasks)

    assert session.get(User, account.id) is None


def test_queued_job_leaves_nothing_behind(account, storage, tasks):
    submit_job(account)

    delete_account(account, tasks)

    assert list_stored_keys(storage) == []


def test_file_written_after_the_purge_is_deleted_by_the_sweep(account, storage, tasks):
    delete_account(account, tasks)
    storage.upload_stream(f"{build_user_prefix(account.id)}jobs/1/late", BytesIO(b"a"), "image/png")

    run_sweep(tasks)

    assert list_stored_keys(storage) == []


def test_token_of_deleted_account_reports_the_deletion(account, tasks):
    delete_account(account, tasks)

    response = account.client.get("/sync")

    assert (response.status_code, response.json["details"]) == (401, {"isAccountDeleted": True})
