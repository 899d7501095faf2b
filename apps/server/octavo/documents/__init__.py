"""PDF upload, text extraction and page rendering."""
