"""Finds the row of a file that counts for each certification number."""

import sqlite3
from collections.abc import Iterator

from certradar.domain.records import SourceRecord


class LatestRows:
    """Keeps the rows in a temporary SQLite file. A dict of 2,000,000 of them takes 500 MB."""

    def __init__(self) -> None:
        self._connection = sqlite3.connect("")
        self._connection.execute(
            "CREATE TABLE file_rows (cert_number, cert_date, row_index, partition_index)"
        )

    def add_row(self, record: SourceRecord, row_index: int, partition_index: int) -> None:
        self._connection.execute(
            "INSERT INTO file_rows VALUES (?, ?, ?, ?)",
            (record.cert_number, record.cert_date.toordinal(), row_index, partition_index),
        )

    def __iter__(self) -> Iterator[tuple[int, int]]:
        """Yield (row index, partition index) of each number's latest date, the last on a tie."""
        return self._connection.execute("""
            SELECT row_index, partition_index FROM (
                SELECT row_index, partition_index, row_number() OVER (
                    PARTITION BY cert_number ORDER BY cert_date DESC, row_index DESC
                ) AS position
                FROM file_rows
            )
            WHERE position = 1
        """)

    def close(self) -> None:
        self._connection.close()
