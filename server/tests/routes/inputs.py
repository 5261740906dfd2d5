"""Finds the inputs of a route in the OpenAPI document, and replaces one of them in a request."""

from tests.routes.requests import OPENAPI, OPERATIONS, Request, list_parameter_names, send_request


def list_fields(schema, path):
    """Return `(path, schema)` for `schema` and every property and first array element below it."""
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    children = [(child, (*path, name)) for name, child in schema.get("properties", {}).items()]
    children += [(child, path) for child in schema.get("anyOf", [])]
    if "items" in schema:
        children.append((schema["items"], (*path, 0)))
    return [(path, schema), *(field for child in children for field in list_fields(*child))]


def list_body_paths(route, json_type=None):
    """Return the paths of the JSON body's fields: all, or those that accept `json_type`."""
    body_schema = get_body_schema(route)
    fields = list_fields(body_schema, ("body",)) if body_schema else []
    paths = [path for path, schema in fields if json_type in (None, schema.get("type"))]
    return list(dict.fromkeys(paths))


def get_body_schema(route):
    if route == "POST /uploads/direct/batch":
        return {"properties": {"uploads": {"items": get_body_schema("POST /uploads")}}}
    # The metadata field of a direct upload holds the body of a resumable one.
    operation = OPERATIONS["POST /uploads" if route == "POST /uploads/direct" else route]
    content = operation.get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_input_paths(route):
    """Each path starts with the name of an attribute of `Request`."""
    attributes = {"id": "id", "n": "part_number"}
    paths = [(attributes[name],) for name in list_parameter_names(route, "path")]
    paths += [("query", name) for name in list_parameter_names(route, "query")]
    return paths + list_body_paths(route)


def replace_value(container, path, value):
    """Return a copy of `container` with `value` at `path`, creating missing parents."""
    if not path:
        return value
    key, *rest = path
    if key == 0:
        return [replace_value(container[0] if container else None, rest, value)]
    container = container or {}
    return {**container, key: replace_value(container.get(key), rest, value)}


def send_with_input(user, route, request, path, value):
    return send_request(user, route, Request(**replace_value(vars(request), path, value)))
