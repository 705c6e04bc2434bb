from mithaq.core.errors import DomainError


class InvalidVatNumberError(DomainError):
    code = "invalid_vat_number"
    message = "Field vat_number must hold 7 to 15 digits, after an optional two-letter prefix."
    field = "vat_number"


class InvalidSaudiVatNumberError(DomainError):
    code = "invalid_saudi_vat_number"
    message = "Field vat_number must hold 15 digits that start and end with 3 for country SA."
    field = "vat_number"
