import orjson
from django.apps import AppConfig
from psycopg.types.json import set_json_loads


class CoreConfig(AppConfig):
    name = "mithaq.core"

    def ready(self) -> None:
        # PostgreSQL builds the cards of the busiest lists as JSON.
        set_json_loads(orjson.loads)
