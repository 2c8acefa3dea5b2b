from fastapi import BackgroundTasks, Depends

from tilia.mail.service import send_pending_mail


async def schedule_mail_delivery(background_tasks: BackgroundTasks) -> None:
    background_tasks.add_task(send_pending_mail)


# Sends the outbox after a successful response, without waiting for the worker.
SEND_MAIL = Depends(schedule_mail_delivery)
