from tilia.core.schemas import PublishableRead, VersionedWrite
from tilia.news.schemas import NewsItemRead, NewsItemWrite


class NewsItemUpdate(NewsItemWrite, VersionedWrite):
    pass


class AdminNewsItemRead(NewsItemRead, PublishableRead):
    pass
