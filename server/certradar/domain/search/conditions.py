"""What a record must contain: the tree that typed text is turned into."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Substring:
    """`text` occurs in the search text."""

    text: str


@dataclass(frozen=True, slots=True)
class ProductSubstring:
    """`text` occurs in the product name."""

    text: str


@dataclass(frozen=True, slots=True)
class Abbreviation:
    """`text` starts a run of Latin letters, or is in a record's product, model or company."""

    text: str


@dataclass(frozen=True, slots=True)
class Completion:
    """`text` occurs in the search text, followed by one of `next_characters`."""

    text: str
    next_characters: str


@dataclass(frozen=True, slots=True)
class ModelSeries:
    """The model as written, with its dashes, starts with `prefix`: SMT-i7020 is no SM- model."""

    prefix: str


@dataclass(frozen=True, slots=True)
class ModelIn:
    """The model, or a derived model, is one of `models`, which all start with the first."""

    models: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class Tagged:
    """The record has the category, or the brand key, `value`."""

    value: str


@dataclass(frozen=True, slots=True)
class AllOf:
    conditions: tuple["Condition", ...]


@dataclass(frozen=True, slots=True)
class AnyOf:
    conditions: tuple["Condition", ...]


@dataclass(frozen=True, slots=True)
class Not:
    condition: "Condition"


Condition = (
    Substring
    | ProductSubstring
    | Abbreviation
    | Completion
    | ModelSeries
    | ModelIn
    | Tagged
    | AllOf
    | AnyOf
    | Not
)

MATCH_ALL = AllOf(())


def require_all(*conditions: Condition) -> Condition:
    distinct_conditions = tuple(dict.fromkeys(conditions))
    return conditions[0] if len(distinct_conditions) == 1 else AllOf(distinct_conditions)


def require_any(*conditions: Condition) -> Condition:
    distinct_conditions = tuple(dict.fromkeys(conditions))
    return conditions[0] if len(distinct_conditions) == 1 else AnyOf(distinct_conditions)
