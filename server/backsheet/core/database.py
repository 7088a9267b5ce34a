"""The PostgreSQL connection pool."""

from sqlalchemy import Engine, create_engine, make_url

POOL_SIZE = 15


def create_database_engine(database_url: str) -> Engine:
    """Accept a plain `postgresql://` URL. No connection is opened until the first query."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Query parameters hold document content, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )
