"""Clients for the external services other than AI providers. They import no domain package."""
