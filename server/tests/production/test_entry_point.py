import re
import runpy
from pathlib import Path

import pytest

from backsheet.adapters.chat_interpreter import ChatInterpreter
from backsheet.adapters.server_speech_recognizer import ServerSpeechRecognizer
from backsheet.production.settings import ProductionSettings

ENVIRONMENT_EXAMPLE_PATH = Path(__file__).parents[3] / ".env.example"
REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/backsheet",
    "DATABASE_COUNTRY": "IE",
    "REDIS_URL": "redis://127.0.0.1",
    "REDIS_COUNTRY": "ie",
    "SECRET_KEY": "9f1c3b7a5e2d4068b1a7c9e3f5d20486",
    "PUBLIC_BASE_URL": "https://localhost",
    "OPERATOR_CONTACT": "support@example.com",
    "S3_ENDPOINT_URL": "https://localhost",
    "S3_REGION": "eu-west-1",
    "S3_BUCKET": "backsheet",
    "S3_ACCESS_KEY_ID": "id",
    "S3_SECRET_ACCESS_KEY": "c41d8e",
    "S3_COUNTRY": "BE",
    "MAIL_FROM_ADDRESS": "post@example.com",
    "SMTP_HOST": "localhost",
    "SMTP_COUNTRY": "IE",
    "INFERENCE_COUNTRY": "BE",
    "SPEECH_URL": "http://localhost",
    "SPEECH_MODEL": "speech",
}


@pytest.fixture
def load_entry_point(monkeypatch):
    """Importing the entry point opens no connection, so none of these servers has to exist."""
    monkeypatch.setattr("backsheet.production.log_redaction.install_log_redaction", lambda: None)

    def load_with_overrides(**overrides):
        for name, value in (REQUIRED_ENVIRONMENT | overrides).items():
            monkeypatch.setenv(name, value)
        return runpy.run_module("backsheet.main")

    return load_with_overrides


def test_speech_goes_to_the_self_hosted_server(load_entry_point):
    assert isinstance(load_entry_point()["adapters"].speech_recognizer, ServerSpeechRecognizer)


def test_language_model_is_used_when_it_is_configured(load_entry_point):
    entry_point = load_entry_point(INTERPRETER_URL="http://localhost", INTERPRETER_MODEL="formatter")

    assert isinstance(entry_point["adapters"].interpreter, ChatInterpreter)


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_setting_is_named(load_entry_point, name):
    with pytest.raises(SystemExit, match=name):
        load_entry_point(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_COUNTRY", "US"),
        ("REDIS_COUNTRY", "DE"),
        ("S3_COUNTRY", "GB"),
        ("SMTP_COUNTRY", "US"),
        ("INFERENCE_COUNTRY", "IE"),
        ("SECRET_KEY", "placeholder-secret-for-development-only"),
        ("SECRET_KEY", "9f1c3b7a"),
        ("SECRET_KEY", "x" * 64),
        ("S3_SECRET_ACCESS_KEY", "change-me"),
        ("SMTP_SECURITY", "none"),
        ("PUBLIC_BASE_URL", "http://localhost"),
        ("S3_ENDPOINT_URL", "http://localhost"),
        ("INTERPRETER_URL", "http://localhost"),
    ],
)
def test_unsafe_setting_is_refused(load_entry_point, name, value):
    with pytest.raises(SystemExit, match=name):
        load_entry_point(**{name: value})


@pytest.mark.parametrize("prefix", ["SPEECH", "HANDWRITING", "INTERPRETER"])
@pytest.mark.parametrize("url", ["localhost:8080", "ftp://localhost", "http://"])
def test_inference_url_must_be_an_http_url(load_entry_point, prefix, url):
    with pytest.raises(SystemExit, match=f"{prefix}_URL"):
        load_entry_point(**{f"{prefix}_URL": url, f"{prefix}_MODEL": "model"})


def test_environment_example_lists_every_setting():
    listed_names = set(re.findall(r"^(?:# )?(\w+)=", ENVIRONMENT_EXAMPLE_PATH.read_text(), re.MULTILINE))

    assert {name.upper() for name in ProductionSettings.model_fields} <= listed_names
