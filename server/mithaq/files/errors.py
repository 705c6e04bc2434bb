from mithaq.core.errors import DomainError


class UnknownFileError(DomainError):
    code = "unknown_file"
    message = "A file id does not name an upload of this user."
