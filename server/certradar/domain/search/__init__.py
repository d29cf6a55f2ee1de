"""Pure steps that turn typed text into a query, and records into searchable text."""
