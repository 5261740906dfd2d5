"""The development entry: `uvicorn dev_server.api:app`."""

from fastapi.middleware.cors import CORSMiddleware

from app.adapters.factory import create_adapters
from app.application import create_app
from app.settings import Settings, load_settings

settings = load_settings(Settings)

# Only the browser preview needs CORS. Wrapping the app adds the headers to 500 responses too.
app = CORSMiddleware(
    create_app(settings, create_adapters(settings)),
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
