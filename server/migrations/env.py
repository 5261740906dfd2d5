import importlib
import pkgutil

from alembic import context

from app import models
from app.database import create_database_engine
from app.models.base import Base
from app.settings import DatabaseSettings, load_settings

for module in pkgutil.iter_modules(models.__path__, prefix="app.models."):
    importlib.import_module(module.name)

engine = create_database_engine(load_settings(DatabaseSettings).database_url)

with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()

engine.dispose()
