"""Runs git's text tools on temporary files."""

import os
import subprocess
from collections.abc import Container, Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

_TIMEOUT_SECONDS = 20
# Configuration such as merge.conflictStyle or diff.external would change the output format.
_ISOLATED_ENVIRONMENT = {"GIT_CONFIG_GLOBAL": os.devnull, "GIT_CONFIG_NOSYSTEM": "1"}


def run_git(arguments: Sequence[str], contents: Sequence[str], exit_codes: Container[int]) -> str:
    """Run `git ARGUMENTS FILE…` with one file for each of `contents`, and return its output."""
    with TemporaryDirectory(prefix="sceneway-sync-") as directory:
        file_names = [str(index) for index in range(len(contents))]
        for file_name, content in zip(file_names, contents, strict=True):
            Path(directory, file_name).write_bytes(content.encode())
        process = subprocess.run(
            ["git", *arguments, *file_names],
            cwd=directory,
            env={"PATH": os.environ["PATH"], **_ISOLATED_ENVIRONMENT},
            capture_output=True,
            timeout=_TIMEOUT_SECONDS,
            check=False,
        )
    if process.returncode not in exit_codes:
        raise RuntimeError(f"git {arguments[0]} exited with code {process.returncode}")
    return process.stdout.decode()
