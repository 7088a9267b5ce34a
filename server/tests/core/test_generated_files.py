import json
from pathlib import Path

from alembic import command

from dev.databases import create_alembic_config

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_openapi_file_matches_the_routes(client):
    is_current = json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == client.app.openapi()

    assert is_current, "server/openapi.json is stale: run `npm run generate:api`"
