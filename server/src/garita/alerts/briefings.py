"""The opt-in push for a newly published pre-market or close article."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from garita.alerts.audiences import BriefingAudience
from garita.alerts.fan_out import MAX_ALERT_DELAY, enqueue_notification
from garita.alerts.gateway import PushNotification
from garita.alerts.schemas import BriefingKind
from garita.core.clock import get_current_time

TITLE_PREFIXES = {BriefingKind.PREMARKET: "Pre-Market", BriefingKind.CLOSE: "Cierre"}


async def enqueue_briefing_notice(
    session: AsyncSession, *, kind: str, article_id: UUID, title: str, summary: str
) -> None:
    """Enqueue one push per article. kind must be a `BriefingKind` value."""
    briefing_kind = BriefingKind(kind)
    notice_id = f"briefing-{article_id}"
    notification = PushNotification(
        title=f"{TITLE_PREFIXES[briefing_kind]}: {title}",
        body=summary,
        target={"articleId": str(article_id)},
        collapse_id=notice_id,
        expires_at=get_current_time() + MAX_ALERT_DELAY,
    )
    audience = BriefingAudience(briefing_kind=briefing_kind)
    await enqueue_notification(session, notification, audience, notice_id)
