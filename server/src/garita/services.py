"""The outside services that an entry point hands to the API and the worker."""

from dataclasses import dataclass

import structlog

from garita.alerts.gateway import PushGateway
from garita.alerts.production import create_push_gateway
from garita.assistant.chat_model import ChatModel
from garita.assistant.production import create_chat_model
from garita.billing.production import create_receipt_verifier
from garita.billing.verifier import ReceiptVerifier
from garita.core.mail import Mailer
from garita.core.smtp import create_mailer


@dataclass
class Services:
    """A service that is None is not configured, and its feature answers "not available"."""

    mailer: Mailer | None
    push_gateway: PushGateway | None
    chat_model: ChatModel | None
    receipt_verifier: ReceiptVerifier | None

    async def close(self) -> None:
        for service in (self.push_gateway, self.chat_model, self.receipt_verifier):
            if service is not None:
                await service.close()


def create_production_services() -> Services:
    services = Services(
        mailer=create_mailer(),
        push_gateway=create_push_gateway(),
        chat_model=create_chat_model(),
        receipt_verifier=create_receipt_verifier(),
    )
    for name, service in vars(services).items():
        if service is None:
            structlog.get_logger().warning("service_not_configured", service=name)
    return services
