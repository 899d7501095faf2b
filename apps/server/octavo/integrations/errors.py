class VerificationError(Exception):
    """A token, receipt or notification is not authentic or is not meant for this app."""


class IntegrationUnavailableError(Exception):
    """Apple's or Google's service could not be reached or failed. A retry can succeed."""
