"""The files of the seeded account."""

import io
import zipfile
from collections.abc import Mapping
from datetime import datetime, timedelta

from sample_data.close_ups import draw_citrus
from sample_data.encoding import encode_jpeg, encode_video
from sample_data.landscapes import draw_forest, draw_lake, draw_mountains, draw_sailboats
from sample_data.pages import render_page
from sample_data.palettes import AUTUMN, DAWN, NIGHT, NOON, SPRING, SUNSET
from sample_data.shots import Shot

TRIP_STARTED_AT = datetime.fromisoformat("2026-06-13T09:30+02:00")
A4_SIZE = (827, 1169)

TRIP_SHOTS = {
    "Fjord.jpg": Shot(draw_lake, NOON),
    "Harbor.jpg": Shot(draw_sailboats, AUTUMN),
    "Midnight sun.jpg": Shot(draw_mountains, SUNSET),
    "Night ferry.jpg": Shot(draw_sailboats, NIGHT),
    "Pine trail.jpg": Shot(draw_forest, SPRING),
    "Summit.jpg": Shot(draw_mountains, DAWN),
}

BUDGET = """Month,Rent,Groceries,Transport,Savings
October,1150,412,86,400
November,1150,389,86,450
December,1150,531,142,250
"""

RECIPE = """# Lemon cake

Serves **8**. Ready in about an hour.

- 225 g butter
- 225 g sugar
- 4 eggs
- 225 g flour
- 2 lemons

Beat, fold, and bake at 180 °C for 45 minutes. Pour the juice over while it is warm.
"""

PACKING_LIST = "Passports\nRain jackets\nHiking boots\nCamera and charger\nSleep masks\n"


def create_cloud_files() -> dict[str, bytes]:
    """Return the content of each file by its relative path."""
    photos = {
        name: encode_jpeg(shot.render_image(name), TRIP_STARTED_AT + timedelta(hours=19 * index))
        for index, (name, shot) in enumerate(TRIP_SHOTS.items())
    }
    return {
        **{f"Norway/{name}": content for name, content in photos.items()},
        "Norway/From the ferry.mp4": encode_video(Shot(draw_lake, DAWN).render_image("ferry"), 8),
        "Documents/Budget.csv": BUDGET.encode(),
        "Documents/Cabin booking.pdf": create_booking_pdf(),
        "Recipes/Lemon cake.md": RECIPE.encode(),
        "Recipes/Citrus.jpg": encode_jpeg(Shot(draw_citrus, AUTUMN).render_image("citrus"), None),
        "Packing list.txt": PACKING_LIST.encode(),
        "Prints.zip": create_archive(dict(list(photos.items())[:3])),
    }


def create_booking_pdf() -> bytes:
    booking = {"Guest": "Alex Morgan", "Arrival": "13 June, from 15:00", "Nights": "6"}
    directions = {"By train": "Bergen to Voss", "By bus": "Line 950", "Key": "In the boathouse"}
    first_page = render_page("Cabin booking", booking, SPRING, A4_SIZE)
    second_page = render_page("Getting there", directions, NOON, A4_SIZE)
    output = io.BytesIO()
    first_page.save(
        output,
        "PDF",
        save_all=True,
        append_images=[second_page],
        resolution=100,
        creationDate=TRIP_STARTED_AT.utctimetuple(),
        modDate=TRIP_STARTED_AT.utctimetuple(),
    )
    return output.getvalue()


def create_archive(entries: Mapping[str, bytes]) -> bytes:
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name, content in entries.items():
            entry = zipfile.ZipInfo(name, TRIP_STARTED_AT.timetuple()[:6])
            archive.writestr(entry, content, zipfile.ZIP_DEFLATED)
    return output.getvalue()
