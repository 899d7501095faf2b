"""One HTTP client per AI capability. This package imports no domain package."""
