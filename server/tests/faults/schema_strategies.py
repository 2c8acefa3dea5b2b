"""Hypothesis strategies for values of an OpenAPI schema: mostly valid, sometimes not."""

from datetime import UTC, datetime, timedelta

from hypothesis import strategies as st

EDGE_TEXTS = ["", " ", "\x00", "\ud800", "%", "'", "{0}", "<script>", "a\r\nb", "🌳", "x" * 3000]
EDGE_NUMBERS = [0, -1, 2**31, 2**63, -(2**70), 1e308, float("nan"), float("inf")]
EDGE_INSTANTS = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2027-03-28T02:30:00"]
EDGE_DAYS = ["0001-01-01", "9999-12-31", "2200-12-31", "2027-02-30"]
PLAUSIBLE_TEXTS = ["Lipová", "eva@example.org", "+420601234567", "https://lindenhill.example/a"]

edge_values = st.sampled_from(
    [*EDGE_TEXTS, *EDGE_NUMBERS, *EDGE_INSTANTS, *EDGE_DAYS, None, True, [], {}, [None]]
)
near_instants = st.integers(-2000, 2000).map(
    lambda hours: (
        datetime.now(UTC).replace(minute=0, second=0, microsecond=0) + timedelta(hours=hours)
    )
)


class SchemaStrategies:
    def __init__(self, document, known_ids):
        self.schemas = document["components"]["schemas"]
        self.known_ids = known_ids

    def resolve_schema(self, schema):
        return self.schemas[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema

    def build_strategy(self, schema):
        """One value in ten is an edge case, so that many requests get past validation."""
        valid_values = self.build_valid_strategy(self.resolve_schema(schema))
        return st.integers(0, 9).flatmap(lambda draw: edge_values if draw == 7 else valid_values)

    def build_valid_strategy(self, schema):
        if options := schema.get("anyOf") or schema.get("oneOf"):
            return st.one_of(map(self.build_strategy, options))
        if "enum" in schema or "const" in schema:
            return st.sampled_from(schema.get("enum") or [schema["const"]])
        match schema.get("type"):
            case "object":
                return self.build_object_strategy(schema)
            case "array" if "prefixItems" in schema:
                return st.tuples(*map(self.build_strategy, schema["prefixItems"]))
            case "array":
                items = self.build_strategy(schema["items"])
                return st.lists(items, min_size=schema.get("minItems", 0), max_size=3)
            case "string":
                return self.build_string_strategy(schema)
            case "integer":
                bounds = schema.get("minimum"), schema.get("maximum")
                return st.just(1) | st.integers(*(bound and int(bound) for bound in bounds))
            case "number":
                return st.floats(schema.get("minimum"), schema.get("maximum"))
            case "boolean":
                return st.booleans()
            case _:
                return st.none()

    def build_object_strategy(self, schema):
        fields = {
            name: self.build_strategy(field) for name, field in schema.get("properties", {}).items()
        }
        required_fields = {name: fields.pop(name) for name in schema.get("required", [])}
        return st.fixed_dictionaries(required_fields, optional=fields)

    def build_string_strategy(self, schema):
        if "contentMediaType" in schema:
            return st.binary(max_size=200)
        match schema.get("format"):
            case "uuid":
                return st.sampled_from(self.known_ids) | st.uuids().map(str)
            case "date-time":
                return near_instants.map(datetime.isoformat) | st.sampled_from(EDGE_INSTANTS)
            case "date":
                days = near_instants.map(lambda instant: instant.date().isoformat())
                return days | st.sampled_from(EDGE_DAYS)
            case "time":
                return st.times().map(str)
            case _:
                texts = st.text(min_size=schema.get("minLength", 0), max_size=40)
                return st.sampled_from(PLAUSIBLE_TEXTS) | texts
