"""One search over chats, documents, transcripts and media."""
