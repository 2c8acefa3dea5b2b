from contextlib import suppress
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilia.imports.errors import CellError
from tilia.imports.values.choices import parse_waste_list
from tilia.imports.values.coordinates import convert_position, parse_position
from tilia.imports.values.dates import parse_date, parse_instant, parse_moments
from tilia.imports.values.locations import parse_location
from tilia.imports.values.markup import convert_to_html
from tilia.imports.values.numbers import parse_number

PRAGUE = ZoneInfo("Europe/Prague")
# About one metre.
DEGREE_TOLERANCE = 1e-5


@pytest.mark.parametrize(
    "text",
    [
        *("2027-09-21", "21.9.2027", "21. 09. 2027", "21.9.27", "21/09/2027", "09/21/2027"),
        *("21. září 2027", "út 21. 9. 2027", "21 Sep 2027", "September 21, 2027"),
        *("2027-09-21T00:00:00", "2027-09-20T22:30:00Z"),
    ],
)
def test_parse_date_reads_usual_formats(text):
    assert parse_date(text, PRAGUE) == date(2027, 9, 21)


@given(st.dates(date(1950, 1, 1), date(2150, 1, 1)))
def test_parse_date_reads_every_czech_date_day_first(day):
    assert parse_date(f"{day.day}. {day.month}. {day.year}", PRAGUE) == day


def test_parse_date_names_both_meanings_of_an_ambiguous_date():
    with pytest.raises(CellError, match="2027-01-02 or 2027-02-01"):
        parse_date("01/02/2027", PRAGUE)


@pytest.mark.parametrize("text", ["31.2.2027", "1.9.", "46480", "14:00", "1.1.0001", "soon"])
def test_parse_date_rejects_text_without_a_whole_date(text):
    with pytest.raises(CellError):
        parse_date(text, PRAGUE)


@pytest.mark.parametrize(
    "text",
    [
        *("15.6.2027 14:00", "15. 6. 2027 v 14.00 hod.", "2027-06-15T14:00", "6/15/2027 2:00 PM"),
        *("2027-06-15T12:00:00Z", "2027-06-15T05:00-07:00", "Tue, 15 Jun 2027 12:00:00 -0000"),
    ],
)
def test_parse_instant_uses_the_district_time_zone_unless_an_offset_is_given(text):
    assert parse_instant(text, PRAGUE) == datetime(2027, 6, 15, 12, tzinfo=UTC)


def test_parse_instant_reads_24_00_as_the_next_midnight():
    assert parse_instant("27.3.2027 24:00:00", PRAGUE) == datetime(2027, 3, 27, 23, tzinfo=UTC)


@pytest.mark.parametrize("text", ["28.3.2027 2:30", "31.10.2027 2:30"])
def test_parse_instant_rejects_a_time_that_a_clock_change_skips_or_repeats(text):
    with pytest.raises(CellError, match="clocks change"):
        parse_instant(text, PRAGUE)


@pytest.mark.parametrize(
    "text", ["8.00–12.00", "8:00 - 12:00 hod.", "8-12", "od 8 do 12", "2027-06-15 08:00-12:00"]
)
def test_parse_moments_reads_a_time_range(text):
    times = [moment.time_of_day for moment in parse_moments(text, PRAGUE)]

    assert times == [timedelta(hours=8), timedelta(hours=12)]


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [("1,5", 1.5), ("−3 °C", -3), ("1 042 505,15", 1042505.15), ("1,042,505.15", 1042505.15)],
)
def test_parse_number_reads_usual_formats(text, expected_number):
    assert parse_number(text) == expected_number


@pytest.mark.parametrize("text", ["NaN", "inf", "1,2,3", "about 5"])
def test_parse_number_rejects_other_text(text):
    with pytest.raises(CellError):
        parse_number(text)


@pytest.mark.parametrize(
    "pair", [(-743000, -1043000), (743000, 1043000), (1043000, 743000), (-1043000, -743000)]
)
def test_convert_position_reads_sjtsk_in_either_sign_and_order(pair):
    assert convert_position(*pair) == pytest.approx((50.08735, 14.41859), abs=DEGREE_TOLERANCE)


def test_convert_position_applies_a_declared_coordinate_system():
    position = convert_position(1558472.87, 6446275.84, "urn:ogc:def:crs:EPSG::3857")

    assert position == pytest.approx((50, 14), abs=DEGREE_TOLERANCE)


@pytest.mark.parametrize(
    ("pair", "expected_message"),
    [((50.08, 14.42), "swapped"), ((0, 0), "not a position"), ((3e6, 5e6), "not a position")],
)
def test_convert_position_rejects_an_implausible_pair(pair, expected_message):
    with pytest.raises(CellError, match=expected_message):
        convert_position(*pair)


@pytest.mark.parametrize(
    "text", ["50.1, 14.5", "50,1; 14,5", "50,1 14,5", "50.1N, 14.5E", "50°6'0\"N 14°30'0\"E"]
)
def test_parse_position_reads_both_coordinates_from_one_cell(text):
    assert parse_position(text) == (50.1, 14.5)


def test_parse_waste_list_does_not_guess_the_colour_of_glass():
    assert parse_waste_list("Papír, sklo") == (["paper"], ["sklo"])


def test_parse_waste_list_ignores_an_excluded_type():
    assert parse_waste_list("objemný odpad bez elektra")[0] == []


def test_convert_to_html_keeps_plain_text_as_text():
    assert convert_to_html("Ages <6\nFree") == "<p>Ages &lt;6<br>Free</p>"


@given(st.text("0123456789 .,:-/+TZ°'NEhapm²٣", max_size=30))
def test_value_parsers_raise_only_cell_errors(text):
    for parse in (parse_number, parse_location, lambda text: parse_instant(text, PRAGUE)):
        with suppress(CellError):
            assert parse(text) is not None
