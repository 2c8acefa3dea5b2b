from random import Random

# Without the look-alikes 0/O/Q/D, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V.
CODE_ALPHABET = "ACEFHJKMNPRTWXY3479"
GROUP_LENGTH = 3


def generate_code_group(random: Random) -> str:
    """Each group has a digit, so that it cannot spell a word."""
    while True:
        group = "".join(random.choices(CODE_ALPHABET, k=GROUP_LENGTH))
        if not group.isalpha():
            return group


def generate_code(random: Random) -> str:
    """Return one of about 12 million booking codes."""
    return generate_code_group(random) + generate_code_group(random)
