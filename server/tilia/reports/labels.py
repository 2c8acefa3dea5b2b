from tilia.core.language import LocalizedText
from tilia.reports.models import ReportCategory, ReportStatus

CATEGORY_LABELS = {
    ReportCategory.BENCH: LocalizedText(en="Bench", cs="Lavička"),
    ReportCategory.LIGHTING: LocalizedText(en="Lighting", cs="Osvětlení"),
    ReportCategory.WASTE: LocalizedText(en="Waste", cs="Odpad"),
    ReportCategory.ROAD: LocalizedText(en="Road", cs="Silnice"),
    ReportCategory.GREENERY: LocalizedText(en="Greenery", cs="Zeleň"),
    ReportCategory.OTHER: LocalizedText(en="Other", cs="Jiné"),
}

STATUS_LABELS = {
    ReportStatus.SENT: LocalizedText(en="New", cs="Nové"),
    ReportStatus.ACCEPTED: LocalizedText(en="Accepted", cs="Přijato"),
    ReportStatus.IN_PROGRESS: LocalizedText(en="In progress", cs="V řešení"),
    ReportStatus.RESOLVED: LocalizedText(en="Resolved", cs="Vyřešeno"),
    ReportStatus.REJECTED: LocalizedText(en="Rejected", cs="Zamítnuto"),
}
