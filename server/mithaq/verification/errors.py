from mithaq.core.errors import DomainError


class IdentityImageMissingError(DomainError):
    code = "identity_image_missing"
    message = "The document type requires an image of side {side}."
