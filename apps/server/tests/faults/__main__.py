"""Injects faults during mixed operations, then checks that nothing was lost or mischarged.

The seed fixes the operations and the order of the faults. Their interleaving depends on timing.
"""

import argparse
import shutil
import signal
import sys
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from random import Random
from tempfile import mkdtemp

from sqlalchemy import func, select

from benchmarks.harness.report import print_table
from dev.stack.prerequisites import PrerequisiteError
from octavo.chat.models import Message, MessageRole
from octavo.database import db
from octavo.jobs.models import Job
from octavo.privacy.orphans import MIN_ORPHAN_AGE, delete_orphaned_files
from tests.faults.client import Client, Ledger
from tests.faults.cluster import APPLICATION_LOG_NAME, start_cluster
from tests.faults.faults import FAULTS_BY_NAME
from tests.faults.invariants import CHECKS_BY_INVARIANT, find_logged_secrets
from tests.faults.operations import WEIGHTS_BY_OPERATION
from tests.support.jobs import advance_clock

OPERATION_COUNT = 1000
ACCOUNT_COUNT = 20
CLIENT_THREAD_COUNT = 100
OPERATION_INTERVAL_SECONDS = 0.1
# Longer than a job's lease, the delivery timeout and the scheduler's interval together.
RECOVERY_TIMEOUT_SECONDS = 75
RECOVERY_POLL_INTERVAL_SECONDS = 2


def run_workload(cluster, ledgers, random):
    """Start operations at a fixed rate, in one batch per fault. Returns the errors raised."""
    operations = random.choices(
        list(WEIGHTS_BY_OPERATION), list(WEIGHTS_BY_OPERATION.values()), k=OPERATION_COUNT
    )
    fault_names = random.sample(list(FAULTS_BY_NAME), len(FAULTS_BY_NAME))
    api_urls = list(cluster.api_urls.values())
    futures = []
    with ThreadPoolExecutor(CLIENT_THREAD_COUNT) as clients, ThreadPoolExecutor(1) as injector:
        for index, fault_name in enumerate(fault_names):
            print(f"{time.strftime('%X')} {fault_name}", file=sys.stderr)
            fault_future = injector.submit(FAULTS_BY_NAME[fault_name], cluster)
            futures.append((fault_name, fault_future))
            for operation in operations[index :: len(fault_names)]:
                account = random.choice(list(ledgers))
                client = Client(account, ledgers[account], api_urls, Random(random.random()))
                futures.append((operation.__name__, clients.submit(operation, client)))
                time.sleep(OPERATION_INTERVAL_SECONDS)
            fault_future.exception()
    return [f"{name}: {future.exception()!r}" for name, future in futures if future.exception()]


def find_violations(app, ledgers):
    """Run the orphan sweep as if it were due, and return the violations of each invariant."""
    with app.app_context():
        with advance_clock(seconds=MIN_ORPHAN_AGE.total_seconds()):
            delete_orphaned_files()
        return {
            invariant: [
                violation
                for account, ledger in ledgers.items()
                for violation in check(account.id, ledger)
            ]
            for invariant, check in CHECKS_BY_INVARIANT.items()
        }


def count_active_jobs(app):
    with app.app_context():
        return db.session.scalar(select(func.count()).where(Job.finished_at.is_(None)))


def wait_for_recovery(app, ledgers):
    """Return the violations that remain once the periodic tasks have had time to recover."""
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    # The sweep's advanced clock would make it delete the files of a running job.
    while count_active_jobs(app) and time.monotonic() < deadline:
        time.sleep(RECOVERY_POLL_INTERVAL_SECONDS)
    while any((violations := find_violations(app, ledgers)).values()):
        if time.monotonic() > deadline:
            break
        time.sleep(RECOVERY_POLL_INTERVAL_SECONDS)
    return violations


def print_outcomes(app):
    answers = select(Message.role, Message.status, Message.error).filter_by(
        role=MessageRole.ASSISTANT
    )
    with app.app_context():
        queries = [answers, select(Job.type, Job.status, Job.error)]
        counts = Counter(
            (kind, status, error or "")
            for query in queries
            for kind, status, error in db.session.execute(query)
        )
    rows = [[*outcome, count] for outcome, count in sorted(counts.items())]
    print_table("Outcomes", ["Kind", "Status", "Error", "Count"], rows)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, default=1)
    seed = parser.parse_args().seed
    # The child processes are in their own sessions, so only the context managers stop them.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    log_directory = Path(mkdtemp(prefix="octavo-faults-"))
    print(f"Logs, kept if the test fails: {log_directory}", file=sys.stderr)
    with start_cluster(log_directory) as cluster:
        ledgers = {account: Ledger() for account in cluster.stack.create_accounts(ACCOUNT_COUNT)}
        errors = run_workload(cluster, ledgers, Random(seed))
        violations = {
            "Every request is answered as expected, and SIGTERM ends no stream": errors,
            **wait_for_recovery(cluster.stack.app, ledgers),
        }
        cluster.stack.processes.check_processes()
        print_outcomes(cluster.stack.app)

    log_text = (log_directory / APPLICATION_LOG_NAME).read_text(encoding="utf-8")
    violations["Logs hold no content, address or token"] = find_logged_secrets(log_text, ledgers)
    rows = [[invariant, len(items)] for invariant, items in violations.items()]
    print_table(f"{OPERATION_COUNT:,} operations, seed {seed}", ["Invariant", "Violations"], rows)
    if descriptions := [item for items in violations.values() for item in items]:
        sys.exit("\n".join(descriptions))
    shutil.rmtree(log_directory)


if __name__ == "__main__":
    try:
        main()
    except PrerequisiteError as error:
        sys.exit(str(error))
