from datetime import datetime

import pytest

from app.adapters.converters.contract import SourceMetadata
from app.thumbnails.capture_metadata import build_capture_metadata

NOON_UTC = datetime.fromisoformat("2021-06-01T12:00:00Z")


@pytest.mark.parametrize(
    ("file_time", "expected_offset"),
    [
        ("2021-06-01T07:00:00-05:00", -300),
        ("2021-06-01T17:45:02", 345),
        ("2021-06-01T12:07:00", None),
        ("2009-01-01T12:00:00", None),
    ],
)
def test_offset_is_set_when_a_time_zone_explains_the_file_time(file_time, expected_offset):
    source = SourceMetadata(captured_at=datetime.fromisoformat(file_time))

    assert build_capture_metadata(source, NOON_UTC).capture_offset_minutes == expected_offset


def test_time_without_any_offset_keeps_its_wall_clock_value():
    source = SourceMetadata(captured_at=datetime.fromisoformat("2021-06-01T12:00:00"))

    metadata = build_capture_metadata(source, None)

    assert (metadata.captured_at, metadata.capture_offset_minutes) == (NOON_UTC, 0)


def test_utc_time_of_a_video_sets_no_offset():
    metadata = build_capture_metadata(SourceMetadata(captured_at_utc=NOON_UTC), None)

    assert (metadata.captured_at, metadata.capture_offset_minutes) == (NOON_UTC, None)


def test_date_out_of_range_is_dropped():
    source = SourceMetadata(width=80, captured_at=datetime.fromisoformat("0001-01-01T00:00+14:00"))

    metadata = build_capture_metadata(source, None)

    assert (metadata.captured_at, metadata.width) == (None, 80)
