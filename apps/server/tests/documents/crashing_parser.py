"""Takes the place of the PDF process, and ends by a signal as a crashing parser does."""

import signal

signal.raise_signal(signal.SIGKILL)
