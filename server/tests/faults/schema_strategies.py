"""Hypothesis strategies for values of an OpenAPI schema: valid ones, and edge cases."""

from datetime import UTC, datetime, timedelta

from hypothesis import strategies as st
from PIL import Image

from tilia.media.images import encode_jpeg

EDGE_TEXTS = ["", " ", "\x00", "\ud800", "%", "'", "{0}", "<script>", "a\r\nb", "🌳", "x" * 3000]
EDGE_NUMBERS = [0, -1, 5e-324, 90, 2**31, 2**63, -(2**70), 1e308, float("nan"), float("inf")]
EDGE_INSTANTS = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2027-03-28T02:30:00"]
EDGE_DAYS = ["0001-01-01", "9999-12-31", "2200-12-31", "2027-02-30"]
PLAUSIBLE_TEXTS = ["Lipová", "eva@example.org", "+420601234567", "https://lindenhill.example/a"]
JPEG_CONTENT = encode_jpeg(Image.new("RGB", (8, 8)))

edge_values = st.sampled_from(
    [
        *EDGE_TEXTS,
        "🌳" * 300,
        "\\",
        *EDGE_NUMBERS,
        *EDGE_INSTANTS,
        *EDGE_DAYS,
        None,
        True,
        [],
        {},
        [None],
    ]
)
near_instants = st.integers(-2000, 2000).map(
    lambda hours: (
        datetime.now(UTC).replace(minute=0, second=0, microsecond=0) + timedelta(hours=hours)
    )
)


def choose_mostly(usual_values, rare_values):
    return st.sampled_from([usual_values] * 4 + [rare_values]).flatmap(lambda values: values)


def list_value_paths(value):
    """Return the key path of `value` itself and of everything nested in it."""
    match value:
        case dict():
            items = value.items()
        case list():
            items = enumerate(value)
        case _:
            items = []
    return [(), *((key, *path) for key, item in items for path in list_value_paths(item))]


def replace_value(container, path, value):
    if not path:
        return value
    copied_container = container.copy()
    copied_container[path[0]] = replace_value(container[path[0]], path[1:], value)
    return copied_container


def insert_edge_value(value):
    """Return a strategy for `value` with exactly one part replaced by an edge case."""
    paths = st.sampled_from(list_value_paths(value)[::-1])
    return st.builds(replace_value, st.just(value), paths, edge_values)


class SchemaStrategies:
    """`known_values` holds values that the API has served, by field name."""

    def __init__(self, document, known_values):
        self.schemas = document["components"]["schemas"]
        self.known_values = known_values

    def resolve_schema(self, schema):
        return self.schemas[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema

    def build_strategy(self, schema):
        return self.build_valid_strategy(self.resolve_schema(schema))

    def build_field_strategy(self, name, schema):
        """Prefer a served value: the schema cannot say which streets or slots exist."""
        generated_values = self.build_strategy(schema)
        if not (known_values := self.known_values.get(name)):
            return generated_values
        return choose_mostly(st.sampled_from(known_values), generated_values)

    def build_valid_strategy(self, schema):
        if options := schema.get("anyOf") or schema.get("oneOf"):
            return st.one_of(map(self.build_strategy, options))
        if "enum" in schema or "const" in schema:
            return st.sampled_from(schema.get("enum") or [schema["const"]])
        match schema.get("type"):
            case "object":
                return self.build_object_strategy(schema)
            case "array" if "prefixItems" in schema:
                return st.tuples(*map(self.build_strategy, schema["prefixItems"])).map(list)
            case "array":
                items = self.build_strategy(schema["items"])
                return st.lists(items, min_size=schema.get("minItems", 0), max_size=3)
            case "string":
                return self.build_string_strategy(schema)
            case "integer":
                bounds = schema.get("minimum"), schema.get("maximum")
                return st.just(1) | st.integers(*(bound and int(bound) for bound in bounds))
            case "number":
                return st.floats(schema.get("minimum"), schema.get("maximum"), allow_nan=False)
            case "boolean":
                return st.booleans()
            case _:
                return st.none()

    def build_object_strategy(self, schema):
        fields = {
            name: self.build_field_strategy(name, field)
            for name, field in schema.get("properties", {}).items()
        }
        required_fields = {name: fields.pop(name) for name in schema.get("required", [])}
        return st.fixed_dictionaries(required_fields, optional=fields)

    def build_string_strategy(self, schema):
        if "contentMediaType" in schema:
            return choose_mostly(st.just(JPEG_CONTENT), st.binary(max_size=200))
        match schema.get("format"):
            case "uuid":
                return st.uuids().map(str)
            case "date-time":
                return near_instants.map(datetime.isoformat)
            case "date":
                return near_instants.map(lambda instant: instant.date().isoformat())
            case "time":
                return st.times().map(str)
            case _:
                texts = st.text(min_size=schema.get("minLength", 0), max_size=40)
                return st.sampled_from(PLAUSIBLE_TEXTS) | texts
