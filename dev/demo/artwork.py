"""Flat illustrations for the demo district, 1120 by 700 pixels."""

from collections.abc import Callable
from functools import cache

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.drawing import indoor_scenes, outdoor_scenes, street_scenes
from dev.demo.drawing.canvas import Canvas
from tilia.media.images import ProcessedImage, encode_jpeg, store_image

SCENES_BY_THEME: dict[str, Callable[[Canvas], None]] = {
    "bench": outdoor_scenes.draw_bench,
    "cinema": indoor_scenes.draw_cinema,
    "concert": indoor_scenes.draw_concert,
    "exhibition": indoor_scenes.draw_exhibition,
    "festival": outdoor_scenes.draw_festival,
    "lamp": outdoor_scenes.draw_lamp,
    "library": indoor_scenes.draw_library,
    "market": outdoor_scenes.draw_market,
    "meeting": indoor_scenes.draw_meeting,
    "park": outdoor_scenes.draw_park,
    "playground": outdoor_scenes.draw_playground,
    "pond": outdoor_scenes.draw_pond,
    "pothole": street_scenes.draw_pothole,
    "school": street_scenes.draw_school,
    "sport": outdoor_scenes.draw_sport,
    "street_cleaning": street_scenes.draw_street_cleaning,
    "street_works": street_scenes.draw_street_works,
    "theatre": indoor_scenes.draw_theatre,
    "town_hall": street_scenes.draw_town_hall,
    "tram": street_scenes.draw_tram,
    "waste": street_scenes.draw_waste,
    "winter": outdoor_scenes.draw_winter,
}


@cache
def draw_artwork(theme: str, variant: int = 0) -> ProcessedImage:
    """Return the same image for the same arguments. `variant` changes colours and details."""
    canvas = Canvas(variant)
    SCENES_BY_THEME[theme](canvas)
    image = canvas.render_image()
    return ProcessedImage(encode_jpeg(image), encode_jpeg(image.reduce(2)))


async def store_artwork(session: AsyncSession, theme: str, variant: int = 0) -> str:
    """Return the media path of a new copy of the illustration."""
    return await store_image(session, draw_artwork(theme, variant))
