from datetime import timedelta

from tilia.core.jobs import Job
from tilia.imports.admin_service import delete_expired_uploads
from tilia.imports.feeds.attachments import fetch_due_attachments
from tilia.imports.feeds.polling import poll_due_feeds

JOBS = [
    Job(poll_due_feeds, timedelta(seconds=15)),
    Job(fetch_due_attachments, timedelta(minutes=1)),
    Job(delete_expired_uploads, timedelta(hours=1)),
]
