from fastapi import APIRouter, BackgroundTasks

from tilia.core.database import DatabaseSession
from tilia.core.install_id import IdempotencyKey, InstallHash
from tilia.mail.service import send_pending_mail
from tilia.suggestions import service
from tilia.suggestions.schemas import SuggestionRead, SuggestionWrite

router = APIRouter()


@router.post("/suggestions", status_code=201)
async def create_suggestion(
    values: SuggestionWrite,
    install_hash: InstallHash,
    session: DatabaseSession,
    background_tasks: BackgroundTasks,
    idempotency_key: IdempotencyKey = None,
) -> SuggestionRead:
    suggestion = await service.create_suggestion(session, values, install_hash, idempotency_key)
    background_tasks.add_task(send_pending_mail)
    return SuggestionRead.model_validate(suggestion)
