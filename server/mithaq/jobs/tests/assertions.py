from rest_framework.serializers import Serializer


def assert_has_declared_fields(reply, serializer):
    """`reply` is built without `serializer`, which only declares it for the schema."""
    assert reply.keys() == serializer.fields.keys()
    for name, field in serializer.fields.items():
        if isinstance(field, Serializer):
            assert_has_declared_fields(reply[name], field)
