import pytest
from sqlalchemy import text

from certradar.database.engine import create_batch_engine
from dev.databases import create_temporary_database
from tests.collector.import_files import write_csv

DATABASE_COMMANDS = [
    "serve",
    "collect --source KC",
    "import kc.csv",
    "backfill --source KC --from 2020-03-01 --to 2020-03-02",
    "rebuild",
]


def get_error_line(result):
    """Return the output of a command that failed with exactly one line."""
    assert (result.exit_code, result.stdout) == (1, "")
    [line] = result.stderr.splitlines()
    return line


@pytest.mark.parametrize("command_line", DATABASE_COMMANDS)
def test_missing_database_url_is_named(command_line, run_command):
    result = run_command(command_line, DATABASE_URL="")

    assert get_error_line(result) == "Error: DATABASE_URL is not set"


@pytest.mark.parametrize("command_line", DATABASE_COMMANDS)
def test_unreachable_database_is_named_without_its_password(command_line, run_command, tmp_path):
    database_url = f"postgresql://radar:secret-password@/radar?host={tmp_path}"

    line = get_error_line(run_command(command_line, DATABASE_URL=database_url))

    assert line.startswith("Error: PostgreSQL: connection")
    assert "secret-password" not in line


def test_unmigrated_database_names_the_command_to_run(run_command):
    with create_temporary_database() as url:
        with create_batch_engine(url).begin() as connection:
            connection.execute(text("DROP TABLE sync_runs"))

        result = run_command("rebuild", DATABASE_URL=url.render_as_string(hide_password=False))

    assert "alembic upgrade head" in get_error_line(result)


@pytest.mark.parametrize(
    ("command_line", "variables", "expected_text"),
    [
        ("rebuild", {"DATABASE_URL": "radar.db"}, "DATABASE_URL is invalid"),
        ("collect --source KC", {"KC_API_KEY": ""}, "KC_API_KEY is not set"),
        ("collect --source RRA", {"RRA_BASE_URL": "no-scheme"}, "RRA_BASE_URL is invalid"),
        ("worker", {"REDIS_URL": ""}, "REDIS_URL is not set"),
        ("worker", {"MAIL_TO": "operator@example.com"}, "MAIL_SERVER, MAIL_FROM and MAIL_TO"),
        ("worker", {"MAIL_TO": "operator"}, "MAIL_TO is invalid"),
        ("beat", {"REDIS_URL": "no-scheme"}, "REDIS_URL is invalid"),
        ("create-token", {"ADMIN_TOKEN_SECRET": ""}, "ADMIN_TOKEN_SECRET is not set"),
        ("serve", {"ADMIN_TOKEN_SECRET": "short"}, "ADMIN_TOKEN_SECRET is invalid"),
    ],
)
def test_bad_setting_is_named(command_line, variables, expected_text, run_command):
    assert expected_text in get_error_line(run_command(command_line, **variables))


def test_refused_key_is_reported_without_its_value(run_command):
    result = run_command("collect --source KC", KC_API_KEY="wrong-key")

    assert result.exit_code == 1
    assert "KC_API_KEY" in result.stderr
    assert "wrong-key" not in result.output


def test_missing_file_is_reported(run_command):
    assert "No such file" in get_error_line(run_command("import missing.csv"))


def test_unsupported_file_is_reported(run_command, tmp_path):
    write_csv(tmp_path / "sizes.csv", ["1,2"], header="width,height")

    assert "no header of a supported file" in get_error_line(run_command("import sizes.csv"))


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ("--from 2020-03-02 --to 2020-03-01", "--from 2020-03-02 is after --to 2020-03-01"),
        ("--from 1026-01-01 --to 2020-03-01", "--from 1026-01-01 is before 1960-01-01"),
        ("--from 2020-03-02 --to 2999-01-01", "--to 2999-01-01 is after today"),
    ],
)
def test_invalid_backfill_range_is_reported(options, expected_text, run_command):
    assert expected_text in get_error_line(run_command(f"backfill --source KC {options}"))
