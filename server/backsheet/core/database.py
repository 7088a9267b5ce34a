"""The PostgreSQL connection pool."""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.exc import OperationalError

POOL_SIZE = 15

SESSION_PARAMETERS = {
    "timezone": "UTC",
    # A process that freezes or loses its network keeps its row locks until its session ends.
    "idle_in_transaction_session_timeout": "60s",
    "lock_timeout": "15s",
}
CONNECT_ARGUMENTS = {
    "connect_timeout": 5,
    # With the system's defaults, a query to a host that has disappeared waits for up to two hours.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_PARAMETERS.items()),
}


def create_database_engine(database_url: str) -> Engine:
    """Accept a plain `postgresql://` URL. No connection is opened until the first query."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Query parameters hold document content, which must not reach the logs.
        hide_parameters=True,
        connect_args=CONNECT_ARGUMENTS,
    )


@contextmanager
def unwrap_database_errors() -> Iterator[None]:
    """Pydantic reports a failed lazy load as a ValidationError, which no handler treats as an outage."""
    try:
        yield
    except ValidationError as error:
        causes = [item["ctx"]["error"] for item in error.errors() if item["type"] == "get_attribute_error"]
        if any(cause.startswith(OperationalError.__name__) for cause in causes):
            raise OperationalError(None, None, error) from error
        raise
