"""Searches everything that the server stores for a marker phrase."""

from io import BytesIO
from zipfile import ZipFile, is_zipfile

from pypdf import PdfReader
from redis import Redis
from sqlalchemy import Text, cast, exists, or_, select

from backsheet.models.base import Base

REDIS_READ_COMMANDS = {
    b"string": ["GET"],
    b"hash": ["HGETALL"],
    b"set": ["SMEMBERS"],
    b"list": ["LRANGE", 0, -1],
    b"zset": ["ZRANGE", 0, -1],
    b"stream": ["XRANGE", "-", "+"],
}


def find_marker_locations(context, marker, log_text):
    """Return the tables, storage keys, Redis keys and "logs" that hold `marker`, in any letter case.

    Use one word as `marker`, so that the search index and wrapped lines are covered too.
    """
    marker = marker.lower()
    return [
        *find_in_database(context.engine, marker),
        *find_in_storage(context.adapters.storage, marker),
        *find_in_redis(context.settings, marker),
        *(["logs"] if marker in log_text.lower() else []),
    ]


def find_in_database(engine, marker):
    with engine.connect() as connection:
        for table in Base.metadata.sorted_tables:
            row_text = cast(table.table_valued(), Text)
            # PostgreSQL prints a bytea column in hexadecimal.
            has_marker = or_(row_text.icontains(marker), row_text.contains(marker.encode().hex()))
            if connection.scalar(select(exists().select_from(table).where(has_marker))):
                yield table.name


def find_in_storage(storage, marker):
    for key in storage.list_keys(""):
        content = BytesIO()
        storage.download_object(key, content)
        if marker in (key + extract_text(content.getvalue())).lower():
            yield key


def extract_text(content):
    """PDF, Word and zip files are compressed, so their bytes do not show their text."""
    if content.startswith(b"%PDF"):
        return " ".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)
    if is_zipfile(BytesIO(content)):
        with ZipFile(BytesIO(content)) as archive:
            return " ".join(name + extract_text(archive.read(name)) for name in archive.namelist())
    return content.decode(errors="replace")


def find_in_redis(settings, marker):
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_prefix}*"):
            command, *arguments = REDIS_READ_COMMANDS[redis.type(key)]
            if marker in repr([key, redis.execute_command(command, key, *arguments)]).lower():
                yield key.decode()
