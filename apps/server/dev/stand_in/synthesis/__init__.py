"""Deterministic artwork, video, music and transcripts that depend on the request."""
