from tilia.core.schemas import ApiModel
from tilia.reports.statistics import ReportCounts, ReportTrend


class TodayRead(ApiModel):
    """Only counts, so that every role may read it."""

    report_counts: ReportCounts
    report_trend: ReportTrend
    appointment_count: int
    pending_place_count: int
    undelivered_mail_count: int
    failing_feed_count: int
    is_forecast_stale: bool
