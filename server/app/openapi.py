"""Prints the OpenAPI document: `python -m app.openapi > openapi.json`."""

import json

from app.application import create_unconfigured_app

if __name__ == "__main__":
    print(json.dumps(create_unconfigured_app().openapi(), indent=2))
