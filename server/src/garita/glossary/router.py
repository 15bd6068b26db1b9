from fastapi import APIRouter

from garita.core.access import Public
from garita.core.cached_routes import cache_response
from garita.core.dependencies import DatabaseSession
from garita.glossary import service
from garita.glossary.schemas import Glossary

router = APIRouter(tags=["glossary"])


@router.get("/glossary", dependencies=[Public])
@cache_response(service.CACHE_TOPIC)
async def get_glossary(session: DatabaseSession) -> Glossary:
    return Glossary.model_validate({"items": await service.list_terms(session)})
