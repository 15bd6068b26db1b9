"""Builds the API and the worker with fakes for every outside service."""

import asyncio
import logging

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from structlog.dev import ConsoleRenderer

from dev import fake_push_gateway, fake_store_account
from dev.fake_chat_model import FakeChatModel
from dev.fake_mailer import FakeMailer
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.quote_feed import run_quote_feed
from dev.settings import DevSettings
from garita.core.logs import configure_logging
from garita.core.settings import Settings, load_settings
from garita.main import create_app
from garita.services import Services
from garita.worker import run_worker


def create_fake_services(settings: Settings) -> Services:
    return Services(
        mailer=FakeMailer(settings.upload_directory / "mail"),
        push_gateway=fake_push_gateway.FakePushGateway(settings.database_url),
        chat_model=FakeChatModel(),
        receipt_verifier=FakeReceiptVerifier(),
    )


def create_dev_app() -> FastAPI:
    configure_logging(ConsoleRenderer(), logging.WARNING)
    settings = load_settings(DevSettings)
    app = create_app(settings, create_fake_services(settings))
    app.include_router(fake_push_gateway.router)
    app.include_router(fake_store_account.router)
    # The browser preview is served from another origin than the API.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app


async def run_dev_worker() -> None:
    configure_logging(ConsoleRenderer(), logging.WARNING)
    settings = load_settings(DevSettings)
    async with asyncio.TaskGroup() as tasks:
        feed_task = tasks.create_task(run_quote_feed(settings))
        await run_worker(settings, create_fake_services(settings))
        feed_task.cancel()
