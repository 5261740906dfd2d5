"""Reconciles the capture time in a file with the one that the phone reported."""

from datetime import UTC, datetime, timedelta

from pydantic import ValidationError

from app.adapters.converters.contract import SourceMetadata
from app.assets.schemas import MAX_UTC_OFFSET_MINUTES, CaptureMetadata

UTC_OFFSET_STEP_MINUTES = 15
CLOCK_TOLERANCE_MINUTES = 1


def build_capture_metadata(
    source: SourceMetadata, reported_time: datetime | None
) -> CaptureMetadata:
    """A phone reports the instant of capture but not its time zone, which only the file knows."""
    if source.captured_at is None:
        captured_at, offset_minutes = source.captured_at_utc, None
    else:
        wall_clock_time = source.captured_at.replace(tzinfo=UTC)
        # With no offset from either side, UTC makes the photo show the time on its camera's clock.
        recorded_time = source.captured_at if source.captured_at.tzinfo else wall_clock_time
        captured_at = reported_time or recorded_time
        offset_minutes = _round_to_utc_offset(wall_clock_time - captured_at)
    try:
        return CaptureMetadata(
            captured_at=captured_at,
            capture_offset_minutes=offset_minutes,
            width=source.width,
            height=source.height,
            duration_ms=source.duration_ms,
        )
    except ValidationError:
        # The file's date or duration is out of range. Its dimensions come from the decoder.
        return CaptureMetadata(width=source.width, height=source.height)


def _round_to_utc_offset(difference: timedelta) -> int | None:
    """Return None if no time zone explains `difference`, as after the user has edited the date."""
    minutes = difference / timedelta(minutes=1)
    offset_minutes = round(minutes / UTC_OFFSET_STEP_MINUTES) * UTC_OFFSET_STEP_MINUTES
    is_aligned = abs(minutes - offset_minutes) <= CLOCK_TOLERANCE_MINUTES
    return offset_minutes if is_aligned and abs(offset_minutes) <= MAX_UTC_OFFSET_MINUTES else None
