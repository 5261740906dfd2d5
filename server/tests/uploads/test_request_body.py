import asyncio

import pytest
from fastapi import Request

from app.errors import ApiError, ErrorCode
from app.uploads import request_body


def test_stalled_body_times_out(monkeypatch):
    monkeypatch.setattr(request_body, "STALL_TIMEOUT_SECONDS", 0)
    request = Request({"type": "http"}, receive=asyncio.Event().wait)

    with pytest.raises(ApiError) as raised:
        asyncio.run(request_body.open_body(request))

    assert raised.value.code == ErrorCode.REQUEST_TIMEOUT
