from datetime import timedelta

from tilia.core.jobs import Job
from tilia.mail.service import delete_expired_mail, send_pending_mail

JOBS = [
    Job(send_pending_mail, timedelta(seconds=15)),
    Job(delete_expired_mail, timedelta(hours=6)),
]
