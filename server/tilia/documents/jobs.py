from datetime import timedelta

from tilia.core.jobs import Job
from tilia.documents.usage import delete_unused_documents

JOBS = [Job(delete_unused_documents, timedelta(hours=6))]
