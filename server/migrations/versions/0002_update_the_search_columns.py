"""Fold curly quotes in the search columns, and tag each discovered record with its month."""

from alembic import op

revision = "0002"
down_revision = "0001"

_FOLD_QUOTES = """translate({}, '‘’“”', $$''""$$)"""
_FOLD_SEARCH_COLUMNS = f"""
    search_text = {_FOLD_QUOTES.format("search_text")},
    search_tokens = array_to_tsvector(
        ARRAY(SELECT {_FOLD_QUOTES.format("lexeme")} FROM unnest(search_tokens))
    )
"""
_HAS_CURLY_QUOTE = "search_text ~ '[‘’“”]'"
_MODEL = _FOLD_QUOTES.format(r"substring(certifications.search_text FROM '\t([^\t\n]*)\n')")


def upgrade() -> None:
    op.execute(f"UPDATE companies SET {_FOLD_SEARCH_COLUMNS} WHERE {_HAS_CURLY_QUOTE}")
    op.execute(rf"""
        UPDATE certifications SET
            {_FOLD_SEARCH_COLUMNS},
            number_key = {_FOLD_QUOTES.format("number_key")},
            product_key = (
                SELECT left(encode(sha256(convert_to(hashed_text, 'UTF8')), 'hex'), 20)
                FROM companies, concat(normalized_name, E'\n', {_MODEL}) AS hashed_text
                WHERE companies.id = company_id AND product_key IS NOT NULL
            )
        WHERE {_HAS_CURLY_QUOTE}
    """)
    op.execute("""
        UPDATE certifications SET search_tokens = search_tokens || array_to_tsvector(
            ARRAY['-discovered:' || to_char(discovered_at AT TIME ZONE 'Asia/Seoul', 'YYYY-MM')]
        )
        WHERE discovered_at IS NOT NULL
    """)


def downgrade() -> None:
    """The tables are unchanged. Version 1.0's `certradar rebuild` restores its search columns."""
