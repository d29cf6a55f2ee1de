"""Seeded sample records and recalls. A day's samples depend only on the seed and the day."""
