from datetime import timedelta

from tilia.core.jobs import Job
from tilia.installs.retention import remove_expired_personal_data

JOBS = [Job(remove_expired_personal_data, timedelta(hours=6))]
