"""Settings, each read from the environment variable of the same name in upper case."""

from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str = Field(default="redis://127.0.0.1:6379/0", repr=False)
    redis_key_prefix: str = "chalkline"
    trusted_proxy_count: int = Field(default=0, ge=0)
    rate_limits_enabled: bool = True
    bcrypt_log_rounds: int = Field(default=12, ge=4)

    mail_server: str | None = None
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str | None = None

    s3_endpoint_url: str | None = None
    s3_bucket: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None
