import re
from random import Random

from tilia.appointments.codes import generate_code

CODES = [generate_code(Random(seed)) for seed in range(200)]


def test_code_has_six_characters_without_look_alikes():
    assert all(re.fullmatch(r"[^0OQD1IL2Z5S6G8BUV]{6}", code) for code in CODES)


def test_neither_half_of_a_code_is_a_word():
    assert not any(code[:3].isalpha() or code[3:].isalpha() for code in CODES)
