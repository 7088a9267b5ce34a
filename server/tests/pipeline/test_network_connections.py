"""Runs the real embedded engines, because a library could download a model or send telemetry."""

import socket
from urllib.parse import urlsplit

import psutil
import pytest

from backsheet.adapters.embedded_handwriting.recognizer import RapidOcrRecognizer, load_models
from backsheet.adapters.embedded_speech.recognizer import PocketSphinxRecognizer, load_decoder
from tests.support.captures import draft_capture
from tests.support.media import FIXTURE_DIRECTORY


@pytest.fixture
def speech_recognizer():
    load_decoder.cache_clear()
    return PocketSphinxRecognizer()


@pytest.fixture
def handwriting_recognizer():
    load_models.cache_clear()
    return RapidOcrRecognizer()


@pytest.fixture
def configured_addresses(settings):
    return {*resolve_url(settings.database_url, 5432), *resolve_url(settings.redis_url, 6379)}


@pytest.fixture
def list_new_addresses(monkeypatch):
    """List the addresses that Python code connected to, and those that native code still has open."""
    earlier_connections = set(psutil.Process().net_connections())
    addresses = set()
    connect = socket.socket.connect

    def record_connection(self, address):
        addresses.add(address[:2])
        connect(self, address)

    def list_addresses():
        connections = set(psutil.Process().net_connections()) - earlier_connections
        return addresses | {tuple(connection.raddr) for connection in connections if connection.raddr}

    monkeypatch.setattr(socket.socket, "connect", record_connection)
    return list_addresses


def resolve_url(url, default_port):
    parts = urlsplit(url)
    return [address[:2] for *_, address in socket.getaddrinfo(parts.hostname, parts.port or default_port)]


@pytest.mark.parametrize(
    ("kind", "file_names", "text"),
    [
        ("text", [], "The motion was adjourned."),
        ("audio", ["fee-note.wav"], None),
        ("photo", ["note.jpg"], None),
    ],
)
def test_drafting_connects_only_to_configured_hosts(
    list_new_addresses, configured_addresses, owner, kind, file_names, text
):
    files = [(FIXTURE_DIRECTORY / name).read_bytes() for name in file_names]

    [draft] = draft_capture(owner, kind, files, text=text)

    assert draft["status"] == "ready"
    assert set() < list_new_addresses() <= configured_addresses
