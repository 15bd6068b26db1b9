"""A valid request for each operation of the OpenAPI file, and the means to send variants of it."""

import json
from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from urllib.parse import quote, urlencode
from uuid import uuid4

from garita.core.pagination import encode_cursor
from tests.factories.accounts import PASSWORD
from tests.faults.bad_values import encode_text

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

EXCLUDED_OPERATIONS = {
    # It never ends, and takes no input.
    "GET /updates/stream",
    # They need the production verifier: tests/billing/test_notification_input.py covers them.
    "POST /billing/notifications/app-store",
    "POST /billing/notifications/play-store",
}
OPERATIONS = [
    operation
    for path, methods in OPENAPI["paths"].items()
    for method, definition in methods.items()
    if (operation := f"{method.upper()} {path}") not in EXCLUDED_OPERATIONS
    and ("parameters" in definition or "requestBody" in definition)
]


@dataclass
class ApiRequest:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None


async def send_request(client, operation, request):
    """Encode the request here, because httpx refuses NUL, lone surrogates and NaN."""
    method, template = operation.split()
    path_values = {name: quote(encode_text(str(value)), "") for name, value in request.path.items()}
    query = urlencode({name: encode_text(str(value)) for name, value in request.query.items()})
    return await client.request(
        method,
        f"{template.format_map(path_values)}?{query}",
        content=None if request.body is None else json.dumps(request.body),
        headers={"Content-Type": "application/json"},
    )


async def create_conversation(client):
    """Return the start event of an answer, which has the conversation's and the answer's id."""
    question = {"text": "¿Qué es un pip?", "clientMessageId": str(uuid4())}
    response = await client.post("/assistant/messages", json=question)
    first_line = next(line for line in response.text.splitlines() if line.startswith("data:"))
    return json.loads(first_line.removeprefix("data:"))


def build_valid_requests(records, conversation):
    """Map each operation to a request that sets every optional value that it can."""
    article_id, event_id = str(records.article.id), str(records.event.id)
    conversation_path = {"conversationId": conversation["conversationId"]}
    page = {"limit": 5, "cursor": encode_cursor(records.start_time + timedelta(1), uuid4())}
    start_time = records.start_time.isoformat()
    period = {"startTime": start_time, "endTime": (records.start_time + timedelta(1)).isoformat()}
    series = {"symbol": "XAUUSD", "timeframe": "1h"}
    email = records.member.email
    receipt = {
        "subscriptionId": "1",
        "plan": "monthly",
        "accountId": str(records.member.id),
        "startedAt": period["startTime"],
        "expiresAt": period["endTime"],
    }
    paths = {
        "GET /articles/{id}": {"id": article_id},
        "PUT /me/bookmarks/{articleId}": {"articleId": article_id},
        "DELETE /me/bookmarks/{articleId}": {"articleId": article_id},
        "GET /calendar/events/{id}": {"id": event_id},
        "PUT /assistant/messages/{messageId}/report": {"messageId": conversation["answerId"]},
        "GET /assistant/conversations/{conversationId}": conversation_path,
        "DELETE /assistant/conversations/{conversationId}": conversation_path,
        "GET /course/videos/{id}": {"id": str(records.lesson.video_id)},
    }
    queries = {
        "GET /articles": {"category": "markets", "kind": "news", "query": "oro", **page},
        "GET /me/bookmarks": page,
        "GET /calendar/events": period,
        "GET /markets/candles": {**series, **period, "limit": 5},
        "GET /markets/releases": {"symbol": "XAUUSD", **period},
        "GET /markets/reactions": {"eventId": event_id},
        "GET /chart": {**series, "theme": "dark", "layout": "full", "hourCycle": "h12"},
        "GET /assistant/conversations": page,
        "GET /support/tickets": page,
    }
    bodies = {
        **_build_ingest_bodies(event_id, start_time),
        "POST /auth/sign-up": {
            "email": "eva@example.com",
            "password": PASSWORD,
            "displayName": "E",
        },
        "POST /auth/sign-in": {"email": email, "password": PASSWORD},
        "POST /auth/reset-code": {"email": email},
        "POST /auth/reset-password": {"email": email, "code": "123456", "password": PASSWORD},
        "DELETE /me": {"password": PASSWORD},
        "PATCH /me": {"displayName": "Ana"},
        "PUT /me/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "PATCH /me/reminders": {"addedEventIds": [event_id], "removedEventIds": [str(uuid4())]},
        "POST /calendar/guest-reminders": {"eventIds": [event_id]},
        "PUT /me/alert-preferences": {
            "types": ["CPI"],
            "minImportance": 2,
            "countries": ["US"],
            "briefings": ["close"],
        },
        "POST /me/devices": {"token": "ab" * 32, "platform": "ios", "timeZone": "Europe/Madrid"},
        "POST /billing/receipts": {
            "store": "app_store",
            "receipt": json.dumps(receipt, separators=(",", ":")),
        },
        "POST /assistant/messages": {
            "text": "¿Qué es el spread?",
            "articleId": article_id,
            "eventId": event_id,
            "clientMessageId": str(uuid4()),
        },
        "PUT /assistant/messages/{messageId}/report": {"reason": "incorrect"},
        "PATCH /course/progress": {
            "items": [
                {"lessonId": str(records.lesson.id), "completed": True, "updatedAt": start_time}
            ]
        },
        "POST /support/tickets": {
            "id": str(uuid4()),
            "subject": "Duda",
            "message": "¿Qué es un pip?",
        },
    }
    return {
        name: ApiRequest(paths.get(name, {}), queries.get(name, {}), bodies.get(name))
        for name in paths | queries | bodies
    }


def _build_ingest_bodies(event_id, start_time):
    candle = {
        "startTime": start_time,
        "open": "2650",
        "high": "2660",
        "low": "2640",
        "close": "2655",
    }
    rates = {"targetLow": "2.25", "targetHigh": "2.50", "nextMeeting": "2022-09-21"}
    futures = [
        {"month": "2022-09", "price": "97.4475", "decisionDay": 21},
        {"month": "2022-10", "price": "96.94", "decisionDay": None},
    ]
    return {
        "POST /ingest/calendar-results": {
            "results": [{"eventId": event_id, "actual": "0.4", "summary": "Sube."}],
            "isConfirmed": True,
        },
        "POST /ingest/quotes": {
            "quotes": [{"symbol": "XAUUSD", "price": "2650", "asOf": start_time}]
        },
        "POST /ingest/candles": {"symbol": "XAUUSD", "timeframe": "1h", "candles": [candle]},
        "POST /ingest/fed": {
            "readings": [
                {**rates, "asOf": "2022-09-21T12:00:00Z", "futures": futures},
                {
                    **rates,
                    "asOf": "2022-09-20T12:00:00Z",
                    "probabilities": [{"changeBasisPoints": 0, "probability": "100"}],
                },
            ]
        },
        "POST /ingest/sentiment": {"readings": [{"value": 50, "asOf": start_time}]},
    }
