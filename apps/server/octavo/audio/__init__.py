"""Audio decoding, encoding and analysis, shared by songs, transcripts and dictation.

The API and the workers import only `process` and `results`. The other modules load FFmpeg, and
run in the subprocess that `process` starts.
"""
