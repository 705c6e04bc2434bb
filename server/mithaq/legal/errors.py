from mithaq.core.errors import ConflictError


class TermsVersionOutdatedError(ConflictError):
    code = "terms_version_outdated"
    message = "Field version must be the current version, {current_version}."
