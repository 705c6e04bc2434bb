import logging

from celery import current_app


def list_periodic_tasks():
    current_app.loader.import_default_modules()
    return [current_app.tasks[name] for name in sorted(current_app.conf.beat_schedule)]


def run_periodic_tasks():
    for task in list_periodic_tasks():
        task()


def assert_no_logged_error(caplog):
    """`process_each` logs an exception instead of raising it."""
    assert all(record.levelno < logging.ERROR for record in caplog.records), caplog.text
