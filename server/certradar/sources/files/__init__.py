"""Readers for the agencies' bulk files, as published or as saved again by a spreadsheet."""
