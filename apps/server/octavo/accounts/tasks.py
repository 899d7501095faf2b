from celery import shared_task

from octavo.accounts.email_sign_in import delete_expired_codes
from octavo.integrations.errors import IntegrationUnavailableError
from octavo.services import get_services
from octavo.signing import decrypt_text


@shared_task
def prune_sign_in_codes() -> None:
    delete_expired_codes()


@shared_task(
    autoretry_for=(IntegrationUnavailableError,),
    retry_backoff=60,
    retry_backoff_max=1800,
    max_retries=50,
)
def revoke_apple_token(client_id: str, encrypted_token: str) -> None:
    apple_tokens = get_services().apple_tokens
    if apple_tokens is not None:
        apple_tokens.revoke_refresh_token(client_id, decrypt_text(encrypted_token))
