"""Runs every server process on one machine, for development, tests and benchmarks."""
