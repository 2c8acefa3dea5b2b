from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.install_id import IdempotencyKey, InstallHash
from tilia.mail.dependencies import SEND_MAIL
from tilia.suggestions import service
from tilia.suggestions.schemas import SuggestionRead, SuggestionWrite

router = APIRouter()


@router.post("/suggestions", status_code=201, dependencies=[SEND_MAIL])
async def create_suggestion(
    values: SuggestionWrite,
    install_hash: InstallHash,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> SuggestionRead:
    suggestion = await service.create_suggestion(session, values, install_hash, idempotency_key)
    return SuggestionRead.model_validate(suggestion)
