"""Audio decoding, encoding and analysis, shared by songs, transcripts and dictation."""
