from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter

from config.wsgi import application as wsgi_application

# Importing config.wsgi sets Django up, which the consumer's models need first.
from mithaq.chat.consumer import DeviceConsumer

application = ProtocolTypeRouter(
    {
        # HTTP runs through WSGI: Django's ASGI handler buffers a whole body before any size check.
        "http": WSGIMiddleware(wsgi_application),  # type: ignore[arg-type]
        "websocket": DeviceConsumer.as_asgi(),
    }
)
