from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from rest_framework.views import APIView


# A phone's HTTP stack writes replies to disk unless they forbid it.
@method_decorator(never_cache, name="dispatch")
class UncachedView(APIView):
    pass
