"""Checks PostgreSQL and Redis, then creates and migrates the development database."""

import argparse
import shutil
import sys

import psycopg
import redis

from dev.databases import create_missing_database, drop_database, migrate_database
from dev.settings import DevSettings


def delete_redis_keys(redis_url: str, prefix: str) -> None:
    with redis.Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{prefix}*", count=1000):
            client.delete(key)


def delete_all_data(settings: DevSettings) -> None:
    drop_database(settings.database_url)
    delete_redis_keys(settings.redis_url, settings.redis_prefix)
    shutil.rmtree(settings.data_directory, ignore_errors=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--reset", action="store_true", help="first delete the database, Redis keys and files"
    )
    should_reset = parser.parse_args().reset
    settings = DevSettings()
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
        if should_reset:
            delete_all_data(settings)
        create_missing_database(settings.database_url)
    except redis.RedisError as error:
        sys.exit(f"Redis is unreachable: start it or set REDIS_URL ({error})")
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL is unreachable: start it or set DATABASE_URL ({str(error).splitlines()[0]})")
    migrate_database(settings.database_url)
    settings.mail_directory.mkdir(parents=True, exist_ok=True)


if __name__ == "__main__":
    main()
