from datetime import timedelta

from mithaq.core.background import process_each, schedule_task
from mithaq.discovery.alerts import list_jobs_awaiting_alerts, send_job_alerts


@schedule_task(interval=timedelta(seconds=2))
def send_due_job_alerts() -> None:
    process_each(list_jobs_awaiting_alerts().values_list("id", flat=True), send_job_alerts)
