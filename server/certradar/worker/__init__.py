"""The Celery application. Its tasks only call the collector."""
