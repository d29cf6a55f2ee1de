"""Fetches, validates and stores agency records, and records each run."""
