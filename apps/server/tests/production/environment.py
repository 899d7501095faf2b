"""The environment variables of a production deployment whose services are on loopback."""

import secrets

from dev.settings import CAPABILITIES


def build_production_environment(base_environment, s3_settings, smtp_port):
    provider_variables = {
        f"{capability.upper()}__{name}": value
        for capability in CAPABILITIES
        for name, value in (
            ("BASE_URL", f"{base_environment['STAND_IN_URL']}/v1"),
            ("API_KEY", "key"),
            ("MODEL", "model"),
        )
    }
    return {
        **base_environment,
        **provider_variables,
        "PUBLIC_URL": "https://api.example.com",
        "SECRET_KEY": secrets.token_urlsafe(32),
        "OPERATOR__NAME": "Example Operator",
        "OPERATOR__CONTACT_EMAIL": "support@example.com",
        "OPERATOR__AI_RECIPIENTS": '["Example AI"]',
        "S3__ENDPOINT_URL": s3_settings.endpoint_url,
        "S3__BUCKET": s3_settings.bucket,
        "S3__ACCESS_KEY_ID": s3_settings.access_key_id,
        "S3__SECRET_ACCESS_KEY": s3_settings.secret_access_key.get_secret_value(),
        "SMTP__HOST": "127.0.0.1",
        "SMTP__PORT": str(smtp_port),
        "SMTP__SECURITY": "none",
        "SMTP__SENDER": "codes@example.com",
    }
