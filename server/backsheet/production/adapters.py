"""Builds the real adapters from the production settings."""

from pydantic import SecretStr

from backsheet.adapters.celery_queue import CeleryJobQueue
from backsheet.adapters.chat_interpreter import ChatInterpreter
from backsheet.adapters.embedded_handwriting.recognizer import RapidOcrRecognizer
from backsheet.adapters.inference_client import InferenceClient
from backsheet.adapters.protocols import Adapters
from backsheet.adapters.redis_events import RedisEventBus
from backsheet.adapters.redis_rate_limiter import RedisRateLimiter
from backsheet.adapters.s3_storage import S3Storage
from backsheet.adapters.server_speech_recognizer import ServerSpeechRecognizer
from backsheet.adapters.smtp_mailer import SmtpMailer, SmtpSecurity
from backsheet.adapters.vision_handwriting_recognizer import VisionHandwritingRecognizer
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from backsheet.pipeline.time_limited_interpreter import INTERPRETER_TIMEOUT_SECONDS
from backsheet.production.settings import ProductionSettings


def reveal_secret(secret: SecretStr | None) -> str | None:
    return secret.get_secret_value() if secret else None


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    speech_client = InferenceClient(
        str(settings.speech_url), settings.speech_model, reveal_secret(settings.speech_api_key)
    )
    return Adapters(
        storage=S3Storage(
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        ),
        mailer=SmtpMailer(
            settings.smtp_host,
            settings.smtp_port,
            SmtpSecurity(settings.smtp_security),
            settings.smtp_username,
            reveal_secret(settings.smtp_password),
        ),
        job_queue=CeleryJobQueue(settings),
        event_bus=RedisEventBus(settings),
        rate_limiter=RedisRateLimiter(settings),
        speech_recognizer=ServerSpeechRecognizer(speech_client),
        handwriting_recognizer=create_handwriting_recognizer(settings),
        interpreter=create_interpreter(settings),
    )


def create_handwriting_recognizer(
    settings: ProductionSettings,
) -> RapidOcrRecognizer | VisionHandwritingRecognizer:
    if not settings.handwriting_url:
        return RapidOcrRecognizer()
    api_key = reveal_secret(settings.handwriting_api_key)
    return VisionHandwritingRecognizer(
        InferenceClient(str(settings.handwriting_url), settings.handwriting_model, api_key)
    )


def create_interpreter(settings: ProductionSettings) -> RuleBasedInterpreter | ChatInterpreter:
    if not settings.interpreter_url:
        return RuleBasedInterpreter()
    api_key = reveal_secret(settings.interpreter_api_key)
    return ChatInterpreter(
        InferenceClient(
            str(settings.interpreter_url), settings.interpreter_model, api_key, INTERPRETER_TIMEOUT_SECONDS
        )
    )
