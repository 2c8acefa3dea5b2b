from datetime import timedelta

from tilia.audit.retention import delete_expired_entries
from tilia.core.jobs import Job

JOBS = [Job(delete_expired_entries, timedelta(hours=6))]
