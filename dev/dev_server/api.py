"""The development entry: `uvicorn dev_server.api:app`."""

from dataclasses import replace

from fastapi.middleware.cors import CORSMiddleware

from app.adapters.factory import create_adapters
from app.application import create_app
from app.settings import Settings, load_settings
from dev_server.receipt_verifier import FakeReceiptVerifier

settings = load_settings(Settings)
adapters = replace(create_adapters(settings), receipt_verifier=FakeReceiptVerifier())

# Only the browser preview needs CORS. Wrapping the app adds the headers to 500 responses too.
app = CORSMiddleware(
    create_app(settings, adapters),
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
