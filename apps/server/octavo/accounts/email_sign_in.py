"""Sign-in with a one-time code that is sent by mail."""

import hmac
import secrets
import unicodedata
from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from octavo.accounts.models import IdentityProvider, SignInCode, User
from octavo.accounts.service import find_or_create_user
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.localization import load_translations
from octavo.rate_limits import enforce_rate_limit
from octavo.schemas import ApiModel
from octavo.services import get_services, get_settings
from octavo.signing import derive_key

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5
LOCALES_DIRECTORY = Path(__file__).parent / "locales"


class _MailTemplate(ApiModel):
    subject: str
    text: str


class _Translations(ApiModel):
    sign_in_mail: _MailTemplate


def _hash_values(*values: str) -> str:
    """The hash is keyed, because an unkeyed hash of six digits is reversed by trying them all."""
    return hmac.new(derive_key("sign-in code"), "\n".join(values).encode(), "sha256").hexdigest()


def _normalize_code(typed_code: str) -> str:
    """Keep the decimal digits of any script, as ASCII."""
    return "".join(
        str(unicodedata.decimal(character)) for character in typed_code if character.isdecimal()
    )


def send_code(email: str, locale: str) -> None:
    """Mail a new code to `email`, which replaces any earlier one."""
    enforce_rate_limit(get_settings().sign_in_address_rate_limit, "sign-in-address", email)
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    values = {
        "code_hash": _hash_values(email, code),
        "locale": locale,
        "failed_attempt_count": 0,
        "expires_at": get_utc_now() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=_hash_values(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    db.session.commit()

    template = load_translations(_Translations, LOCALES_DIRECTORY, locale).sign_in_mail
    subject, text = (part.replace("{{code}}", code) for part in (template.subject, template.text))
    get_services().mailer.send_mail(email, subject, text)


def redeem_code(email: str, typed_code: str) -> User:
    """Consume the code in the open transaction and return its user, or raise 401."""
    # The lock makes simultaneous guesses count one by one.
    stored_code = db.session.get(SignInCode, _hash_values(email), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_utc_now()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        raise ApiError(ErrorCode.INVALID_CODE)
    typed_hash = _hash_values(email, _normalize_code(typed_code))
    if not hmac.compare_digest(stored_code.code_hash, typed_hash):
        stored_code.failed_attempt_count += 1
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE)
    db.session.delete(stored_code)
    return find_or_create_user(
        {IdentityProvider.EMAIL: email}, email=email, locale=stored_code.locale
    )


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_utc_now()))
    db.session.commit()
