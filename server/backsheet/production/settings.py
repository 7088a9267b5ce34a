"""Reads the production settings from the environment, and refuses any that would be unsafe."""

from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    BeforeValidator,
    EmailStr,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from backsheet.core.settings import Settings

MIN_SECRET_KEY_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_WORDS = ("placeholder", "change", "example", "insecure")


def reject_placeholder(secret: SecretStr) -> SecretStr:
    if any(word in secret.get_secret_value().lower() for word in PLACEHOLDER_WORDS):
        raise ValueError("must not be a placeholder")
    return secret


def require_random_key(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError(
            f"must be at least {MIN_SECRET_KEY_LENGTH} random characters: use `openssl rand -hex 32`"
        )
    return secret


def require_https(url: str) -> str:
    if not url.startswith("https://"):
        raise ValueError("must start with https://")
    return url.rstrip("/")


Secret = Annotated[SecretStr, AfterValidator(reject_placeholder)]
HttpsUrl = Annotated[str, AfterValidator(require_https)]
# ISO 3166 codes, as declared by the operator. The server cannot verify where a host is.
DataCountry = Annotated[Literal["IE", "BE"], BeforeValidator(str.upper)]
InferenceCountry = Annotated[Literal["BE"], BeforeValidator(str.upper)]


class ProductionSettings(Settings, BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    secret_key: Annotated[Secret, AfterValidator(require_random_key)]
    public_base_url: HttpsUrl
    database_country: DataCountry
    redis_country: DataCountry

    # Phones fetch signed URLs from this host.
    s3_endpoint_url: HttpsUrl
    s3_region: str
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: Secret
    s3_country: DataCountry

    mail_from_address: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Secret | None = None
    smtp_country: DataCountry

    # Covers the inference servers and the workers, which run the embedded engines.
    inference_country: InferenceCountry
    speech_url: AnyHttpUrl
    speech_model: str
    speech_api_key: Secret | None = None
    handwriting_url: AnyHttpUrl | None = None
    handwriting_model: str = ""
    handwriting_api_key: Secret | None = None
    interpreter_url: AnyHttpUrl | None = None
    interpreter_model: str = ""
    interpreter_api_key: Secret | None = None

    @model_validator(mode="after")
    def require_paired_settings(self) -> Self:
        for first, second in [
            ("handwriting_url", "handwriting_model"),
            ("interpreter_url", "interpreter_model"),
            ("smtp_username", "smtp_password"),
        ]:
            if bool(getattr(self, first)) != bool(getattr(self, second)):
                raise ValueError(f"{first.upper()} and {second.upper()} must be set together")
        return self


def load_production_settings() -> ProductionSettings:
    """Exit with one line for each invalid setting. No value is printed, because some are secrets."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            ": ".join(
                [*(str(name).upper() for name in item["loc"]), item["msg"].removeprefix("Value error, ")]
            )
            for item in error.errors()
        ]
        raise SystemExit("\n  ".join(["Backsheet cannot start with these settings:", *lines])) from None
