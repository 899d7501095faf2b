"""Runs the tasks that are queued in Redis, in the test's own thread."""

from queue import Empty

QUEUE_NAMES = ("default", "slow")


class TaskRunner:
    def __init__(self, celery):
        self._celery = celery
        self._delayed_messages = []

    def take_messages(self):
        """Remove and return the queued messages. Discarding them simulates a lost queue."""
        messages = []
        with self._celery.connection_for_read() as connection:
            for queue_name in QUEUE_NAMES:
                with connection.SimpleQueue(queue_name) as queue:
                    while message := _take_message(queue):
                        messages.append(message)
        return messages

    def run_message(self, message):
        args, kwargs, _ = message.decode()
        self._celery.tasks[message.headers["task"]].apply(args, kwargs, throw=True)

    def run_queued(self):
        """Run tasks until the queues are empty, and hold back those with a countdown."""
        while messages := self.take_messages():
            for message in messages:
                if message.headers["eta"]:
                    self._delayed_messages.append(message)
                else:
                    self.run_message(message)

    def run_delayed(self):
        """Run the tasks that have a countdown once, without waiting, and return their count."""
        self.run_queued()
        messages, self._delayed_messages = self._delayed_messages, []
        for message in messages:
            self.run_message(message)
        self.run_queued()
        return len(messages)


def _take_message(queue):
    try:
        message = queue.get_nowait()
    except Empty:
        return None
    message.ack()
    return message
