import re

import pytest

# The schema keywords of which each type needs at least one from every group.
LIMIT_KEYWORD_GROUPS = {
    "string": [{"maxLength", "enum", "const"}],
    "array": [{"maxItems"}],
    "integer": [{"minimum", "exclusiveMinimum", "enum"}, {"maximum", "exclusiveMaximum", "enum"}],
    "number": [{"minimum", "exclusiveMinimum"}, {"maximum", "exclusiveMaximum"}],
    "object": [{"properties", "maxProperties"}],
}
FIXED_LENGTH_FORMATS = ("date", "date-time", "time", "uuid")
# Matches a pattern that is anchored at both ends and has no `*`, `+` or `{n,}`.
FIXED_LENGTH_PATTERN = re.compile(r"\^[^*+,]*\$")


def find_unlimited_inputs(schema, *, location, definitions):
    if "$ref" in schema:
        schema = definitions[schema["$ref"].rpartition("/")[2]]
    # A file is limited by BodyLimitMiddleware.
    if schema.get("format") in FIXED_LENGTH_FORMATS or "contentMediaType" in schema:
        return
    if FIXED_LENGTH_PATTERN.fullmatch(schema.get("pattern", "")):
        return
    if any(group.isdisjoint(schema) for group in LIMIT_KEYWORD_GROUPS.get(schema.get("type"), [])):
        yield location
    children = [(f"{location}.{name}", item) for name, item in schema.get("properties", {}).items()]
    children += [(location, item) for key in ("anyOf", "oneOf") for item in schema.get(key, [])]
    if "items" in schema:
        children.append((f"{location}[]", schema["items"]))
    for child_location, child in children:
        yield from find_unlimited_inputs(child, location=child_location, definitions=definitions)


def list_input_schemas(document):
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            for parameter in operation.get("parameters", []):
                yield f"{method} {path} {parameter['name']}", parameter["schema"]
            for content in operation.get("requestBody", {}).get("content", {}).values():
                yield f"{method} {path} body", content["schema"]


def test_every_string_list_and_number_of_a_request_has_a_stated_limit(session_app):
    document = session_app.openapi()
    definitions = document["components"]["schemas"]

    unlimited_inputs = [
        unlimited_input
        for location, schema in list_input_schemas(document)
        for unlimited_input in find_unlimited_inputs(
            schema, location=location, definitions=definitions
        )
    ]

    assert unlimited_inputs == []


@pytest.mark.parametrize(
    ("schema", "expected_location"),
    [
        ({"anyOf": [{"type": "string"}, {"type": "null"}]}, "body"),
        ({"type": "array", "maxItems": 5, "items": {"type": "integer", "minimum": 0}}, "body[]"),
        ({"type": "object", "properties": {"tags": {"type": "array"}}}, "body.tags"),
    ],
)
def test_missing_limit_is_found(schema, expected_location):
    assert list(find_unlimited_inputs(schema, location="body", definitions={})) == [
        expected_location
    ]
