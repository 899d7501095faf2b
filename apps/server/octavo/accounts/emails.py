from email_validator import validate_email


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form that identifies an account, or raise `ValueError`."""
    result = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return str(result.ascii_email).lower()
