from garita.core.errors import (
    ConflictError,
    InvalidInputError,
    UnauthorizedError,
    UnavailableError,
)


class InvalidReceiptError(InvalidInputError):
    code = "invalid_receipt"
    message = "La tienda no reconoce esta compra."


class PurchasePendingError(ConflictError):
    code = "purchase_pending"
    message = "La tienda todavía no confirma el pago."


class SubscriptionInUseError(ConflictError):
    code = "subscription_in_use"
    message = "Esta suscripción pertenece a otra cuenta de Garita. Inicia sesión con esa cuenta."


class StoreUnavailableError(UnavailableError):
    code = "store_unavailable"
    message = "La tienda no responde. Intenta de nuevo en un momento."


class StoreNotConfiguredError(UnavailableError):
    code = "store_not_configured"
    message = "Las compras no están disponibles por ahora."


class UnauthenticatedNotificationError(UnauthorizedError):
    """A Play notification did not come from the configured Pub/Sub subscription."""
