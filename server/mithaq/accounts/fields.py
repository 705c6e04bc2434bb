from typing import Any

from mithaq.accounts import parsing
from mithaq.core.fields import ParsedField

MAX_PASSWORD_LENGTH = 128


class NameField(ParsedField):
    parse = staticmethod(parsing.parse_name)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=80, **kwargs)


class EmailAddressField(ParsedField):
    parse = staticmethod(parsing.parse_email)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)


class CountryField(ParsedField):
    parse = staticmethod(parsing.parse_country)


class CodeField(ParsedField):
    parse = staticmethod(parsing.parse_code)


class PasswordField(ParsedField):
    parse = staticmethod(parsing.normalize_password)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, **kwargs)


class NewPasswordField(PasswordField):
    parse = staticmethod(parsing.parse_new_password)
