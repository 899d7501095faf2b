"""Quota equals the cost of active and succeeded jobs under any order of events."""

from collections import Counter
from datetime import UTC, datetime, timedelta

import time_machine
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import select

from octavo.database import get_utc_now
from octavo.jobs.models import Job, JobStatus
from octavo.quota.limits import FREE_LIMITS
from octavo.quota.models import QuotaType, QuotaUsage
from tests.support.jobs import post_cancel, post_job, post_retry, recover_jobs

# Repeated names weight the choice, so that sequences reach the daily limit.
EVENT_NAMES = ["create"] * 4 + [
    "repeat",
    "cancel",
    "retry",
    "succeed",
    "fail",
    "timeout",
    "midnight",
]
EVENTS = st.lists(
    st.tuples(st.sampled_from(EVENT_NAMES), st.integers(0, 7)), min_size=10, max_size=25
)


class Scenario:
    def __init__(self, app, account, tasks, stand_in, clock):
        self.app, self.account, self.tasks = app, account, tasks
        self.stand_in, self.clock = stand_in, clock
        self.jobs = []
        # Messages are kept after they run, so that a later event can deliver one again.
        self.messages = []

    def apply_event(self, name, index):
        if name == "timeout":
            self.clock.shift(timedelta(minutes=10))
            recover_jobs(self.app)
        elif name == "midnight":
            self.clock.move_to(get_utc_now().replace(hour=0, minute=0) + timedelta(days=1))
        elif name == "create" or not self.jobs:
            self.record_job(post_job(self.account))
        elif name in ("succeed", "fail"):
            self.stand_in.configure_faults(failure_mode="garbage" if name == "fail" else None)
            self.messages += self.tasks.take_messages()
            self.tasks.run_message(self.messages[index % len(self.messages)])
        else:
            job = self.jobs[index % len(self.jobs)]
            if name == "repeat":
                assert post_job(self.account, job_id=job["id"]).status_code == 202
            elif name == "cancel":
                assert post_cancel(self.account, job).status_code == 200
            else:
                self.record_job(post_retry(self.account, job))

    def record_job(self, response):
        assert response.status_code in (202, 402, 409, 429), response.text
        if response.status_code == 202:
            self.jobs.append(response.json)


def assert_quota_matches_jobs(session, account):
    charged_statuses = (JobStatus.QUEUED, JobStatus.RUNNING, JobStatus.SUCCEEDED)
    creation_times = session.scalars(
        select(Job.created_at).where(Job.user_id == account.id, Job.status.in_(charged_statuses))
    )
    expected_usage = Counter(created_at.date() for created_at in creation_times)
    rows = session.execute(
        select(QuotaUsage.date, QuotaUsage.used).where(QuotaUsage.user_id == account.id)
    )
    assert {day: used for day, used in rows if used} == expected_usage
    assert max(expected_usage.values(), default=0) <= FREE_LIMITS[QuotaType.IMAGE]


@seed(20270110)
@settings(
    max_examples=15,
    deadline=None,
    database=None,
    # Each example has its own account, so the fixtures need no reset between examples.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(events=EVENTS)
def test_used_quota_equals_the_cost_of_unrefunded_jobs(
    app, create_account, tasks, stand_in, session, events
):
    with time_machine.travel(datetime.now(UTC).replace(hour=12), tick=False) as clock:
        account = create_account()
        scenario = Scenario(app, account, tasks, stand_in, clock)
        for name, index in events:
            scenario.apply_event(name, index)
            assert_quota_matches_jobs(session, account)
        tasks.take_messages()
