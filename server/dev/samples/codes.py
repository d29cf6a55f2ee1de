"""Model codes and certification numbers."""

import re
from datetime import date
from random import Random
from string import digits

MAX_DAY_RECORD_COUNT = 1000

_MODEL_LETTERS = "ABCDEFGHJKLMNPRSTUVWXZ"
_PLACEHOLDER_CHARACTERS = {"#": digits, "@": _MODEL_LETTERS}
# Coprime with both moduli below, so multiplying by it scatters serials and keeps them distinct.
_SERIAL_MULTIPLIER = 7_368_787


def generate_model_name(random: Random, template: str) -> str:
    return re.sub("[#@]", lambda match: random.choice(_PLACEHOLDER_CHARACTERS[match[0]]), template)


def generate_derived_models(random: Random, model_name: str) -> tuple[str, ...]:
    count = random.choices([0, 1, 3, 6, 18], weights=[60, 15, 15, 8, 2])[0]
    return tuple(f"{model_name}{letter}" for letter in sorted(random.sample(_MODEL_LETTERS, count)))


def build_kc_number(template: str, day: date, index: int) -> str:
    serial = f"{_build_serial(day, index) % 10**7:07}"
    return template.format(serial=f"{serial[:4]}-{day:%y}{serial[4:]}")


def build_rra_number(prefix: str, model_name: str, day: date, index: int) -> str:
    model_code = re.sub(r"\W", "", model_name)
    return f"{prefix}-{model_code}-{_build_serial(day, index) % 16**6:06X}"


def get_next_revision(cert_number: str) -> str:
    """Return the KC number that follows `cert_number`: no letter, A to Z, then ZA and on."""
    last_character = cert_number[-1]
    if last_character.isdigit() or last_character == "Z":
        return f"{cert_number}A"
    return cert_number[:-1] + chr(ord(last_character) + 1)


def _build_serial(day: date, index: int) -> int:
    return (day.toordinal() * MAX_DAY_RECORD_COUNT + index) * _SERIAL_MULTIPLIER
