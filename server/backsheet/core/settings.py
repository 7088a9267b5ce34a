"""Settings that the API and the workers share. Only an entry point builds them."""

from pydantic import BaseModel, SecretStr


class Settings(BaseModel):
    database_url: str
    redis_url: str
    # Prepended to every Redis key and channel, so that deployments can share one server.
    redis_prefix: str = "backsheet:"
    secret_key: SecretStr
    public_base_url: str
    mail_from_address: str
    operator_contact: str
    sign_ups_per_hour_per_ip: int = 20
