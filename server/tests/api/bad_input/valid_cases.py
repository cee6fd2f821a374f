"""Builds a valid request for an operation from its OpenAPI schemas."""

from pydantic.alias_generators import to_camel

from tests.api.bad_input.requests import RequestCase
from tests.support.api import PASSWORD
from tests.support.club import build_result_body
from tests.support.operations import OPENAPI_DOCUMENT


def build_examples(club, resources):
    """Return, by field name, the values that a schema does not determine."""
    ids = resources.path_values
    return {
        **ids,
        **{to_camel(name): value for name, value in ids.items()},
        **{f"{to_camel(name)}s": [value] for name, value in ids.items()},
        **club.build_series_body(),
        **build_result_body(resources.court, "6-3 4-6 1-0", tiebreak={"a": 10, "b": 8}),
        "clientId": "client-1",
        "code": club.invite_code,
        "email": "newcomer@example.com",
        "role": "player",
        "password": PASSWORD,
        "currentPassword": PASSWORD,
    }


def build_valid_case(operation, path_values, examples):
    definition = OPENAPI_DOCUMENT["paths"][operation.path_template][operation.method.lower()]
    path, query = {}, {}
    for parameter in definition.get("parameters", []):
        name = parameter["name"]
        if parameter["in"] == "path":
            path[name] = path_values[name]
        else:
            query[name] = build_value(parameter["schema"], examples, name)
    body, media_type = None, None
    if "requestBody" in definition:
        [(media_type, content)] = definition["requestBody"]["content"].items()
        body = build_value(content["schema"], examples)
    return RequestCase(operation.method, operation.path_template, path, query, body, media_type)


def build_value(schema, examples, name=None):
    if name in examples:
        return examples[name]
    match schema:
        case {"$ref": reference}:
            schemas = OPENAPI_DOCUMENT["components"]["schemas"]
            return build_value(schemas[reference.rpartition("/")[2]], examples)
        case {"default": value} if value:
            return value
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"anyOf": [first_schema, *_]}:
            return build_value(first_schema, examples)
        case {"properties": properties}:
            return {key: build_value(value, examples, key) for key, value in properties.items()}
        case {"type": "array"}:
            return [build_value(schema["items"], examples)]
        case {"contentMediaType": _} | {"format": "binary"}:
            return b"name,email\nAna,ana@example.com\n"
        case {"type": "string"}:
            return "Some-text"
        case {"type": "integer" | "number"}:
            return int(schema.get("minimum", 1))
        case {"type": "boolean"}:
            return True
    raise NotImplementedError(f"build_value has no rule for schema {schema}")
