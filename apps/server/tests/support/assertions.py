"""Assertions on error responses, and waiting for work on another thread."""

import time

WAIT_TIMEOUT_SECONDS = 15
POLL_INTERVAL_SECONDS = 0.02


def assert_error(response, expected_status, expected_code):
    assert (response.status_code, response.json.get("code")) == (expected_status, expected_code), (
        response.text
    )


def assert_field_error(response, expected_field):
    assert_error(response, 400, "invalid_request")
    assert expected_field in response.json["details"]["fields"], response.text


def wait_until(predicate, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"condition not met in {timeout_seconds} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
