"""Passage indexes of documents and transcripts, and answers grounded in them."""
