import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from tilia.core.contact import Contact

parse_contact = TypeAdapter(Contact).validate_python


@pytest.mark.parametrize(
    ("value", "expected_contact"),
    [
        (" Jana.Novakova@Example.ORG ", "jana.novakova@example.org"),
        ("777 123 456", "+420777123456"),
        ("+420 777-123-456", "+420777123456"),
        ("00420777123456", "+420777123456"),
        ("+1 (202) 555-0143", "+12025550143"),
    ],
)
def test_contact_is_normalized(value, expected_contact):
    assert parse_contact(value) == expected_contact


@pytest.mark.parametrize(
    "value",
    ["", "jana", "jana@", "12345", "+420", "٧٧٧١٢٣٤٥٦", "a@example.org\nBcc: b@example.org"],
)
def test_invalid_contact_is_refused(value):
    with pytest.raises(ValidationError):
        parse_contact(value)


@given(st.from_regex(r"(\+420 |00420)?[1-9][0-9]{2} ?[0-9]{3} ?[0-9]{3}", fullmatch=True))
def test_normalizing_a_phone_number_is_idempotent(value):
    contact = parse_contact(value)

    assert parse_contact(contact) == contact
