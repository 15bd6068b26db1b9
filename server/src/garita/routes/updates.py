from fastapi import APIRouter, Request
from pydantic import RootModel
from sse_starlette import EventSourceResponse

from garita.articles.updates import ArticlesUpdate
from garita.calendar.updates import CalendarUpdate
from garita.core.access import Public
from garita.core.update_stream import HeartbeatUpdate, ReadyUpdate, UpdateStream
from garita.markets.snapshots import SnapshotsUpdate
from garita.markets.updates import QuotesUpdate

router = APIRouter(tags=["updates"])


class LiveUpdate(
    RootModel[
        ReadyUpdate
        | HeartbeatUpdate
        | ArticlesUpdate
        | CalendarUpdate
        | QuotesUpdate
        | SnapshotsUpdate
    ]
):
    """The data of one server-sent event."""


@router.get(
    "/updates/stream",
    dependencies=[Public],
    response_class=EventSourceResponse,
    responses={200: {"model": LiveUpdate}},
)
async def stream_updates(request: Request) -> EventSourceResponse:
    update_stream: UpdateStream = request.app.state.update_stream
    return update_stream.create_response()
