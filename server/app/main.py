"""The production entry: `uvicorn app.main:app`."""

from app.adapters.factory import create_adapters
from app.application import create_app
from app.settings import Settings, load_settings

settings = load_settings(Settings)
app = create_app(settings, create_adapters(settings))
