"""Sends a request to a route that is named as in OpenAPI, such as "GET /files/{id}"."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from app.application import create_unconfigured_app
from tests.routes.scenario import get_private_area
from tests.support.user_client import UserClient

OPENAPI = create_unconfigured_app().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


@dataclass
class Request:
    id: object = None
    body: object = None
    query: dict = field(default_factory=dict)
    part_number: object = 1
    headers: dict = field(default_factory=dict)


def send_request(caller, route, request):
    method, path_template = route.split()
    path = path_template.format(id=_quote_value(request.id), n=_quote_value(request.part_number))
    url = f"{path}?{urlencode(request.query, errors='surrogatepass')}"
    is_encoded = request.body is None or isinstance(request.body, bytes)
    content = request.body if is_encoded else json.dumps(request.body)
    if route.startswith("POST /uploads/direct"):
        files = {"file": ("a", b"content")}
        return caller.post(url, data={"metadata": content}, files=files, headers=request.headers)

    headers = {"Content-Type": "application/json"}
    if "X-Private-Token" in list_parameter_names(route, "header") and isinstance(
        caller, UserClient
    ):
        headers["X-Private-Token"] = get_private_area(caller).access_token
    return caller.request(method, url, content=content, headers=headers | request.headers)


def list_parameter_names(route, location):
    parameters = OPERATIONS[route].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


def _quote_value(value):
    return quote(str(value), safe="", errors="surrogatepass")
