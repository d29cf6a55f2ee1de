"""Runs `certradar` in the test process. The commands use the system clock."""

import pytest
from typer.testing import CliRunner

from certradar.cli.app import app


@pytest.fixture
def run_command(command_environment, tmp_path, monkeypatch):
    """Run a command line in `tmp_path`. Keyword arguments replace environment variables."""
    monkeypatch.chdir(tmp_path)

    def run_command(command_line, **variables):
        environment = command_environment | variables
        return CliRunner().invoke(app, command_line, env=environment, catch_exceptions=False)

    return run_command
