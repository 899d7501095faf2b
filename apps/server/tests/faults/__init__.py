"""The fault-injection test: `python -m tests.faults`."""
