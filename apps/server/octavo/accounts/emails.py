import unicodedata

from email_validator import validate_email


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form that identifies an account, or raise `ValueError`."""
    # East Asian keyboards type full-width letters, and copied text can hold direction marks.
    characters = unicodedata.normalize("NFKC", email)
    address = "".join(item for item in characters if unicodedata.category(item) != "Cf")
    result = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    return str(result.ascii_email).lower()
