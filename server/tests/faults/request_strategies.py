"""Hypothesis strategies for whole requests to an operation of the OpenAPI document."""

import json
from urllib.parse import quote

from hypothesis import strategies as st

from dev.testing.pdfs import build_pdf
from tests.faults.schema_strategies import choose_mostly, insert_edge_value

RAW_BODIES = {
    "application/pdf": build_pdf(["Notice"]),
    "application/octet-stream": "Název;Datum\nLipová;12.4.2030\n".encode(),
}


def encode_text(value):
    return quote(str(value), safe="", errors="surrogatepass")


def encode_form_part(value):
    if isinstance(value, bytes):
        return ("file.bin", value)
    return (None, str(value).encode(errors="surrogatepass"))


def encode_body(media_type, body):
    if media_type == "multipart/form-data":
        parts = [
            (name, encode_form_part(value))
            for name, values in (body.items() if isinstance(body, dict) else [])
            for value in (values if isinstance(values, list) else [values])
            if value is not None
        ]
        return {"files": parts}
    content = body if isinstance(body, bytes) else json.dumps(body)
    return {"content": content, "headers": {"Content-Type": media_type}}


def draw_body(draw, media_type, schema, strategies, record):
    if media_type in RAW_BODIES:
        return draw(choose_mostly(st.just(RAW_BODIES[media_type]), st.binary(max_size=200)))
    schema = strategies.resolve_schema(schema)
    generated_body = draw(strategies.build_strategy(schema))
    # A stored record satisfies the rules between fields, which generated values rarely do.
    stored_fields = {name: record[name] for name in schema["properties"] if name in record}
    replaced_name = draw(st.sampled_from([None, *stored_fields]))
    stored_fields.pop(replaced_name, None)
    return generated_body | stored_fields


@st.composite
def build_requests(draw, path, operation, strategies, records):
    """Generate valid arguments about one of `records`; half get one edge case."""
    record = draw(st.sampled_from(records or [{}]))
    arguments = {}
    for parameter in operation.get("parameters", []):
        name, location = parameter["name"], parameter["in"]
        values = strategies.build_field_strategy(name, parameter["schema"])
        if location == "path" and name.endswith("id") and "id" in record:
            arguments[name] = record["id"]
        elif parameter["required"]:
            arguments[name] = draw(values)
        elif location == "query":
            arguments[name] = draw(choose_mostly(st.none(), values))
    contents = operation.get("requestBody", {}).get("content", {})
    for media_type, content in contents.items():
        arguments["body"] = draw_body(draw, media_type, content["schema"], strategies, record)
    if arguments and draw(st.booleans()):
        name = draw(st.sampled_from(["body"] * 4 * len(contents) + list(arguments)))
        arguments[name] = draw(insert_edge_value(arguments[name]))

    request = encode_body(*contents, arguments.pop("body")) if contents else {}
    query_parts = []
    for name, value in arguments.items():
        if f"{{{name}}}" in path:
            path = path.replace(f"{{{name}}}", encode_text(value).strip(".") or "-")
        elif value is not None:
            query_parts.append(f"{name}={encode_text(value)}")
    return {"url": f"{path}?{'&'.join(query_parts)}", **request}
