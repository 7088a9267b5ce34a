"""The production entry point.

uvicorn backsheet.main:app
celery --app backsheet.main:celery_app worker
celery --app backsheet.main:celery_app beat
python -m backsheet.main OWNER_EMAIL STATUS    (sets a subscription status)
"""

import gc
import sys

from backsheet.api import create_app
from backsheet.core.unit_of_work import ServerContext
from backsheet.production.adapters import create_production_adapters
from backsheet.production.log_redaction import install_log_redaction
from backsheet.production.settings import load_production_settings
from backsheet.subscriptions.command import run_subscription_command
from backsheet.worker import create_celery_app

install_log_redaction()
settings = load_production_settings()
adapters = create_production_adapters(settings)

app = create_app(settings, adapters)
celery_app = create_celery_app(settings, adapters)

# Without this, each full garbage collection pauses the process to scan every imported module.
gc.freeze()

if __name__ == "__main__":
    run_subscription_command(ServerContext(settings, adapters), sys.argv[1:])
