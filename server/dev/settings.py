"""Development settings: every one has a local default."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from backsheet.core.settings import Settings

PROJECT_DIRECTORY = Path(__file__).parents[2]


class DevSettings(Settings, BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql://127.0.0.1:5432/backsheet_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_prefix: str = "backsheet-dev:"
    secret_key: SecretStr = SecretStr("placeholder-secret-for-development-only")
    public_base_url: str = "http://127.0.0.1:8000"
    mail_from_address: str = "post@backsheet.example"
    operator_contact: str = "support@backsheet.example"
    sign_ups_per_hour_per_ip: int = 500
    smtp_port: int = Field(default=2525, validation_alias="DEV_SMTP_PORT")
    data_directory: Path = Field(default=PROJECT_DIRECTORY / ".dev", validation_alias="DEV_DATA_DIRECTORY")

    @property
    def mail_directory(self) -> Path:
        return self.data_directory / "mail"
