"""Settings read from environment variables."""

from pathlib import Path

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "placeholder", "secret")


class DatabaseSettings(BaseSettings):
    """The subset of the settings that the operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    public_url: HttpUrl
    upload_directory: Path

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be {MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)"
            )
        return secret

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
