import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support import call_service, get_item_values
from tilia.streets import service
from tilia.streets.names import normalize_street_name

# 0.001° of latitude is 111 m.
WEST_EAST_LINE = [(14.35, 50.08), (14.36, 50.08)]


async def test_list_streets_sorts_by_the_czech_alphabet(client, create_street):
    for name in ("Chmelová", "Čapkova", "Husova", "náměstí Míru", "Cihlářská", "Zahradní"):
        await create_street(name)

    response = await client.get("/api/v1/streets")

    expected_names = ["Cihlářská", "Čapkova", "Husova", "Chmelová", "náměstí Míru", "Zahradní"]
    assert get_item_values(response, "name") == expected_names


@pytest.mark.parametrize(
    "name", ["belohorska", "BĚLOHORSKÁ", unicodedata.normalize("NFD", "Bělohorská")]
)
async def test_find_street_ignores_case_diacritics_and_unicode_form(create_street, name):
    await create_street("Bělohorská")

    street = await call_service(service.find_street_by_name, name)

    assert street.name == "Bělohorská"


async def test_find_street_expands_abbreviations(create_street):
    await create_street("náměstí Míru")

    street = await call_service(service.find_street_by_name, "Nám. Míru")

    assert street.name == "náměstí Míru"


async def test_find_street_uses_diacritics_to_choose_between_similar_names(create_street):
    await create_street("Lipová")
    await create_street("Lípová")

    street = await call_service(service.find_street_by_name, "lípová")

    assert street.name == "Lípová"


async def test_find_street_returns_none_for_an_ambiguous_name(create_street):
    await create_street("Lipová")
    await create_street("Lípová")

    assert await call_service(service.find_street_by_name, "lipova") is None


@given(st.text(st.characters(max_codepoint=0x17F)))
def test_normalize_street_name_is_idempotent(name):
    normalized_name = normalize_street_name(name)

    assert normalize_street_name(normalized_name) == normalized_name


async def test_find_nearest_street_measures_to_the_line_between_vertices(create_street):
    await create_street("Lipová", line=WEST_EAST_LINE)
    await create_street("Úzká", geometry={"type": "MultiPoint", "coordinates": [(14.355, 50.082)]})

    street = await call_service(service.find_nearest_street, 50.0805, 14.355)

    assert street.name == "Lipová"


@pytest.mark.parametrize(
    ("lat", "lng", "is_found"),
    [
        (50.0826, 14.355, True),
        (50.0828, 14.355, False),
        (50.08, 14.3641, True),
        (50.08, 14.3643, False),
        (50.0822, 14.3634, False),
        (90, 180, False),
    ],
)
async def test_find_nearest_street_is_limited_to_300_meters(create_street, lat, lng, is_found):
    await create_street(line=WEST_EAST_LINE)

    street = await call_service(service.find_nearest_street, lat, lng)

    assert (street is not None) == is_found
