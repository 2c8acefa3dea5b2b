from tests.support import call_service
from tilia.district.schemas import DistrictWrite
from tilia.district.service import update_district

PATH = "/api/v1/admin/base-map"
TILE_URL = "https://tiles.example/{z}/{x}/{y}.png"


async def test_base_map_has_streets_without_tile_url(create_staff_client, create_street):
    await create_street(name="Lipová")
    clerk = await create_staff_client("clerk")

    base_map = (await clerk.get(PATH)).json()

    assert [street["name"] for street in base_map["streets"]] == ["Lipová"]


async def test_base_map_omits_streets_with_tile_url(create_staff_client, create_street):
    await create_street(name="Lipová")
    await call_service(update_district, DistrictWrite(tile_url=TILE_URL))
    clerk = await create_staff_client("clerk")

    base_map = (await clerk.get(PATH)).json()

    assert (base_map["tileUrl"], base_map["streets"]) == (TILE_URL, [])
