"""Builds the HTTP application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from backsheet.account_deletion.router import router as account_deletion_router
from backsheet.actions.router import router as actions_router
from backsheet.adapters.protocols import Adapters
from backsheet.analytics.router import router as analytics_router
from backsheet.audit.router import router as audit_router
from backsheet.auth.router import router as auth_router
from backsheet.captures.router import router as captures_router
from backsheet.core.database import POOL_SIZE
from backsheet.core.schemas import ErrorResponse
from backsheet.core.settings import Settings
from backsheet.core.unit_of_work import ServerContext
from backsheet.dispatches.router import router as dispatches_router
from backsheet.drafts.router import router as drafts_router
from backsheet.exports.router import router as exports_router
from backsheet.fee_notes.router import router as fee_notes_router
from backsheet.health.router import router as health_router
from backsheet.matters.router import router as matters_router
from backsheet.members.router import router as members_router
from backsheet.payments.router import router as payments_router
from backsheet.realtime.broadcaster import EventBroadcaster
from backsheet.realtime.router import router as realtime_router
from backsheet.subscriptions.router import router as subscriptions_router
from backsheet.templates.router import router as templates_router
from backsheet.vocabulary.router import router as vocabulary_router
from backsheet.web.body_limit import BodyLimitMiddleware
from backsheet.web.cache_control import NoStoreMiddleware
from backsheet.web.error_handlers import add_error_handlers
from backsheet.web.storage_slots import MAX_STORAGE_REQUEST_COUNT
from backsheet.workspaces.router import router as workspaces_router

ROUTERS = [
    account_deletion_router,
    actions_router,
    analytics_router,
    audit_router,
    auth_router,
    captures_router,
    dispatches_router,
    drafts_router,
    exports_router,
    fee_notes_router,
    health_router,
    matters_router,
    members_router,
    payments_router,
    realtime_router,
    subscriptions_router,
    templates_router,
    vocabulary_router,
    workspaces_router,
]


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    relay_task = asyncio.create_task(app.state.broadcaster.relay_events())
    yield
    relay_task.cancel()
    with suppress(asyncio.CancelledError):
        await relay_task
    app.state.context.engine.dispose()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Backsheet API",
        version="1.0.0",
        lifespan=manage_resources,
        # The interactive documentation pages load scripts from third-party hosts.
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = ServerContext(settings, adapters)
    app.state.broadcaster = EventBroadcaster(adapters.event_bus)
    app.state.transaction_semaphore = asyncio.Semaphore(POOL_SIZE)
    app.state.storage_semaphore = asyncio.Semaphore(MAX_STORAGE_REQUEST_COUNT)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
