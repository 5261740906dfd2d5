"""The production entry: `uvicorn app.main:app`."""

import gc

from app.adapters.factory import create_adapters
from app.application import create_app
from app.settings import Settings, load_settings

settings = load_settings(Settings)
app = create_app(settings, create_adapters(settings))

# A large listing triggers full garbage collections, which would otherwise traverse every module.
gc.freeze()
