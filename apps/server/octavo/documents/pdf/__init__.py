"""PDF parsing. It runs in a child process, so it imports nothing that needs Flask or a database."""
