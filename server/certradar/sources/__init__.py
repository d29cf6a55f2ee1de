"""Agency clients and import file readers. They return records and store nothing."""
