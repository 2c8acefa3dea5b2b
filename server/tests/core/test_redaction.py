import pytest

from tilia.core.redaction import redact_text


@pytest.mark.parametrize(
    "contact",
    ["777123456", "777 123 456", "777 12 34 56", "+420 777-123-456", "Eva.B+x@mail.example.org"],
)
def test_redact_text_replaces_a_contact(contact):
    assert redact_text(f"Ask {contact}.") == "Ask […]."


@pytest.mark.parametrize(
    "text",
    ["Lipová 1234/56, 160 00", "50.087512345, 14.4213", "since 2027-04-12 18:00", "2027-0412"],
)
def test_redact_text_keeps_other_numbers(text):
    assert redact_text(text) == text


def test_redact_text_replaces_a_name_only_as_a_whole_word():
    assert redact_text("JAN saw it in January", names=["Jan"]) == "[…] saw it in January"
