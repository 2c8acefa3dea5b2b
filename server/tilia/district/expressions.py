"""The district's settings as SQL expressions, for code that cannot await a query."""

from datetime import date

from sqlalchemy import ColumnElement, Date, cast, func, select

from tilia.core.clock import get_current_time
from tilia.district.models import District
from tilia.district.schemas import DEFAULT_TIME_ZONE


def build_time_zone() -> ColumnElement[str]:
    return func.coalesce(select(District.time_zone).scalar_subquery(), DEFAULT_TIME_ZONE)


def build_current_date() -> ColumnElement[date]:
    return cast(func.timezone(build_time_zone(), get_current_time()), Date)
