from datetime import timedelta

from tilia.core.jobs import Job
from tilia.media.cleanup import delete_unreferenced_files

JOBS = [Job(delete_unreferenced_files, timedelta(hours=6))]
