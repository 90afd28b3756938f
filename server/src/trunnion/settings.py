"""Settings, read from environment variables."""

import re
from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, Field, HttpUrl, NameEmail, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_PATTERN = re.compile("change.?(me|this)|secret|password|example", re.IGNORECASE)
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


def validate_database_url(url: SecretStr) -> SecretStr:
    try:
        backend_name = make_url(url.get_secret_value()).get_backend_name()
    except (ArgumentError, ValueError):
        backend_name = None
    if backend_name not in {"postgresql", "postgres"}:
        raise ValueError("must have the form postgresql://user:password@host/database")
    return url


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT
        or PLACEHOLDER_PATTERN.search(value)
    ):
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)"
        )
    return secret_key


def validate_public_url(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must start with https://")
    return url


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[SecretStr, AfterValidator(validate_database_url)]

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]
    media_directory: Path
    access_token_lifetime_seconds: PositiveInt = 15 * 60
    log_level: Literal["info", "warning", "error"] = "info"


class WorkerSettings(Settings):
    public_url: Annotated[HttpUrl, AfterValidator(validate_public_url)]
    mail_from: NameEmail
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
