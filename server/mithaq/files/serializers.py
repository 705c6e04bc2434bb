from rest_framework import serializers

from mithaq.files.names import MAX_NAME_LENGTH


class UploadSerializer(serializers.Serializer):
    file = serializers.FileField(allow_empty_file=True)
    name = serializers.CharField(
        max_length=MAX_NAME_LENGTH,
        required=False,
        help_text="The display name. A phone percent-encodes the file name of a part.",
    )
