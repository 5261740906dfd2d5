"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.account.router import router as account_router
from app.activity.router import router as activity_router
from app.adapters.factory import Adapters
from app.assets.router import router as assets_router
from app.auth.router import router as auth_router
from app.changes.router import router as changes_router
from app.context import Context
from app.conversions.router import router as conversions_router
from app.events.router import router as events_router
from app.events.router import webhooks
from app.files.router import router as files_router
from app.hashes.router import router as hashes_router
from app.health.router import router as health_router
from app.logs import configure_logging
from app.photos.router import router as photos_router
from app.plans.router import router as plans_router
from app.presence.router import router as presence_router
from app.private_area.lock_router import router as private_lock_router
from app.private_area.router import router as private_area_router
from app.schemas import ErrorResponse
from app.search.router import router as search_router
from app.settings import Settings
from app.shares.router import router as shares_router
from app.thumbnails.router import router as thumbnails_router
from app.trash.router import router as trash_router
from app.uploads.router import router as uploads_router
from app.usage.router import router as usage_router
from app.versions.router import router as versions_router
from app.web.body_limit import BodyLimitMiddleware
from app.web.error_handlers import add_error_handlers
from app.web.request_log import RequestLogMiddleware

ROUTERS = [
    health_router,
    auth_router,
    files_router,
    assets_router,
    trash_router,
    versions_router,
    search_router,
    photos_router,
    usage_router,
    changes_router,
    events_router,
    shares_router,
    presence_router,
    activity_router,
    account_router,
    uploads_router,
    hashes_router,
    thumbnails_router,
    conversions_router,
    private_lock_router,
    private_area_router,
    plans_router,
]


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    configure_logging()
    app = create_unconfigured_app()
    app.state.context = Context(settings, adapters)
    return app


def create_unconfigured_app() -> FastAPI:
    """Build the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Tuckaway",
        lifespan=_manage_lifespan,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The server failed; retry later"},
        },
        webhooks=webhooks,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The interactive documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise every full collection walks the imported modules' objects, and stalls all requests.
    gc.freeze()
    yield
    app.state.context.close()
