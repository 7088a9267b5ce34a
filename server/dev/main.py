"""The development entry point: `uvicorn dev.main:app` and `celery -A dev.main:celery_app`."""

import gc

from fastapi.middleware.cors import CORSMiddleware

from backsheet.adapters.celery_queue import CeleryJobQueue
from backsheet.adapters.embedded_handwriting.recognizer import RapidOcrRecognizer
from backsheet.adapters.embedded_speech.recognizer import PocketSphinxRecognizer
from backsheet.adapters.protocols import Adapters
from backsheet.adapters.redis_events import RedisEventBus
from backsheet.adapters.redis_rate_limiter import RedisRateLimiter
from backsheet.adapters.smtp_mailer import SmtpMailer, SmtpSecurity
from backsheet.api import create_app
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from backsheet.worker import create_celery_app
from dev.file_system_storage import FileSystemStorage
from dev.settings import DevSettings
from dev.subscription_router import router as subscription_router

settings = DevSettings()
storage = FileSystemStorage(settings.data_directory / "storage", settings)
adapters = Adapters(
    storage=storage,
    mailer=SmtpMailer("127.0.0.1", settings.smtp_port, SmtpSecurity.NONE),
    job_queue=CeleryJobQueue(settings),
    event_bus=RedisEventBus(settings),
    rate_limiter=RedisRateLimiter(settings),
    speech_recognizer=PocketSphinxRecognizer(),
    handwriting_recognizer=RapidOcrRecognizer(),
    interpreter=RuleBasedInterpreter(),
)

celery_app = create_celery_app(settings, adapters)

app = create_app(settings, adapters)
app.include_router(storage.create_router())
app.include_router(subscription_router)
# The browser preview is served from Metro's port.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)

# As in backsheet.main.
gc.freeze()
