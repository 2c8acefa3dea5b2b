from datetime import timedelta

from tilia.core.jobs import Job
from tilia.notifications.announcements import announce_scheduled_items

JOBS = [Job(announce_scheduled_items, timedelta(seconds=20))]
