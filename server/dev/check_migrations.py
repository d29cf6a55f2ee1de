"""Fails when the models differ from what the migrations create (`alembic check`)."""

from alembic import command

from dev.databases import DatabaseSetupError, build_alembic_config, create_temporary_database

if __name__ == "__main__":
    try:
        with create_temporary_database() as database_url:
            command.check(build_alembic_config(database_url))
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from error
