"""Moves money through the API while processes, stores and the gateway fail, then verifies it."""

import argparse
import importlib
import os
import shutil
import signal
import sys
import tempfile
from pathlib import Path

import django

from faults.stack import define_stack


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m faults", description=__doc__)
    parser.add_argument("--operations", type=int, default=10_000, help="money operations")
    parser.add_argument("--interval", type=float, default=45, help="seconds between outages")
    parser.add_argument("--workers", type=int, default=3, help="processes per web server")
    parser.add_argument("--port", type=int, default=9410, help="the first of three free ports")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    # Exiting by exception stops the services that the run started.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(1))
    directory = Path(tempfile.mkdtemp(prefix="mithaq-faults-"))
    print(f"Logs are in {directory}, which is kept if the run fails.", flush=True)
    stack = define_stack(
        directory=directory, first_port=arguments.port, web_worker_count=arguments.workers
    )
    os.environ["FAULT_DIRECTORY"] = str(directory)
    os.environ["DJANGO_SETTINGS_MODULE"] = "faults.settings"
    django.setup()
    # The experiment imports models, which need django.setup() first.
    has_passed = importlib.import_module("faults.experiment").run_experiment(
        stack=stack, operation_count=arguments.operations, outage_interval=arguments.interval
    )
    if not has_passed:
        sys.exit(1)
    shutil.rmtree(directory)


main()
