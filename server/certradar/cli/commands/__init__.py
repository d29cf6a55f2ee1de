"""One module per command.

Commands import `certradar.api` and `certradar.worker` inside their function, because loading
FastAPI and Celery would double the start-up time of every other command.
"""
