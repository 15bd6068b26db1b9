"""The API's route table."""

from garita.accounts.router import router as accounts_router
from garita.alerts.router import router as alerts_router
from garita.articles.router import router as articles_router
from garita.assistant.router import router as assistant_router
from garita.billing.router import router as billing_router
from garita.calendar.reminders.router import router as reminders_router
from garita.calendar.router import router as calendar_router
from garita.course.router import router as course_router
from garita.glossary.router import router as glossary_router
from garita.markets.fed.router import router as fed_router
from garita.markets.router import router as markets_router
from garita.markets.sentiment.router import router as sentiment_router
from garita.markets.sessions.router import router as sessions_router
from garita.routes.health import router as health_router
from garita.routes.updates import router as updates_router
from garita.support.router import router as support_router

ROUTERS = (
    articles_router,
    calendar_router,
    markets_router,
    fed_router,
    sentiment_router,
    sessions_router,
    updates_router,
    accounts_router,
    reminders_router,
    alerts_router,
    billing_router,
    glossary_router,
    assistant_router,
    course_router,
    support_router,
    health_router,
)
