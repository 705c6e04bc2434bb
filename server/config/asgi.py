from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter

from config.wsgi import application as wsgi_application

# HTTP runs through WSGI: Django's ASGI handler buffers a whole body before any size check.
application = ProtocolTypeRouter({"http": WSGIMiddleware(wsgi_application)})  # type: ignore[arg-type]
