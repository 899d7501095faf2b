import argparse

from aiohttp import web

from dev.stand_in.app import create_app
from dev.stand_in.state import DEFAULT_TOKEN_INTERVAL_MS

parser = argparse.ArgumentParser(description="Run the AI stand-in and the mail inbox.")
parser.add_argument("--port", type=int, default=8001)
parser.add_argument("--token-interval-ms", type=int, default=DEFAULT_TOKEN_INTERVAL_MS)
arguments = parser.parse_args()

web.run_app(
    create_app(arguments.token_interval_ms),
    host="127.0.0.1",
    port=arguments.port,
    backlog=1024,
    handler_cancellation=True,
    shutdown_timeout=0.5,
    print=None,
)
