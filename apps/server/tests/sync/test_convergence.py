"""Two devices that sync at any points of any history end with the rows of a new device."""

from uuid import uuid4

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.support.accounts import request_sync
from tests.support.characters import create_character
from tests.support.chat import send_message
from tests.support.jobs import advance_clock, post_cancel, run_periodic_task, submit_job

FIELDS_BY_TYPE = {"character": "characters", "conversation": "conversations", "job": "jobs"}


class Device:
    """Keeps its rows only through `/sync`, so a write that omits its revision makes it diverge."""

    def __init__(self, account):
        self.account, self.cursor, self.rows = account, None, {}

    def sync_page(self):
        page = request_sync(self.account.client, self.cursor)
        if page["isFullSync"]:
            self.rows.clear()
        for row_type, field in FIELDS_BY_TYPE.items():
            self.rows |= {(row_type, row["id"]): row for row in page[field] if row["revision"]}
        for tombstone in page["tombstones"]:
            self.rows.pop((tombstone["type"], tombstone["id"]), None)
        self.cursor = page["cursor"]
        return page["hasMore"]

    def sync_to_end(self):
        while self.sync_page():
            pass
        return self.rows

    def create_rows(self):
        character = create_character(self.account)
        send_message(self.account, characterId=character["id"])
        submit_job(self.account)

    def change_row(self, index, is_deletion):
        """The device's copy may be stale, so the server may refuse the request."""
        if not self.rows:
            return
        (row_type, row_id), row = list(self.rows.items())[index % len(self.rows)]
        client, path = self.account.client, f"/{FIELDS_BY_TYPE[row_type]}/{row_id}"
        if row_type == "job":
            response = post_cancel(self.account, row)
        elif is_deletion:
            response = client.delete(path)
        elif row_type == "character":
            response = client.put(path, json={"revision": row["revision"], "name": uuid4().hex})
        else:
            response = client.patch(path, json={"title": uuid4().hex})
        assert response.status_code in (200, 404, 409), response.text

    def expire_rows(self):
        app = self.account.client.application
        with advance_clock(days=365):
            run_periodic_task(app, "octavo.sync.tasks.prune_tombstones")
            run_periodic_task(app, "octavo.jobs.tasks.delete_expired_jobs")


# Repeated names weight the choice.
EVENT_NAMES = ["sync", "update", "delete"] * 3 + ["create", "expire"]
EVENTS = st.lists(
    st.tuples(st.integers(0, 1), st.sampled_from(EVENT_NAMES), st.integers(0, 7)),
    min_size=15,
    max_size=25,
)


@seed(20270111)
@settings(
    max_examples=6,
    deadline=None,
    database=None,
    # Each example has its own account, so the fixtures need no reset between examples.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(events=EVENTS)
def test_two_devices_converge(create_account, monkeypatch, events):
    monkeypatch.setattr("octavo.sync.service.PAGE_SIZE", 2)
    account = create_account(is_pro=True)
    devices = [Device(account), Device(account)]
    devices[0].create_rows()
    devices[0].sync_to_end()

    for device_index, name, index in events:
        device = devices[device_index]
        if name == "sync":
            device.sync_page()
        elif name == "create":
            device.create_rows()
        elif name == "expire":
            device.expire_rows()
        else:
            device.change_row(index, is_deletion=name == "delete")

    expected_rows = Device(account).sync_to_end()
    assert [device.sync_to_end() for device in devices] == [expected_rows] * 2
