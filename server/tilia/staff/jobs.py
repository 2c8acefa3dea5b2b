from datetime import timedelta

from tilia.core.jobs import Job
from tilia.staff.tokens import delete_expired_tokens

JOBS = [Job(delete_expired_tokens, timedelta(hours=1))]
