from mithaq.core.errors import ConflictError


class SavedItemLimitError(ConflictError):
    code = "saved_item_limit"
    message = "A user can save at most {limit} items of each kind."


class SavedSearchLimitError(ConflictError):
    code = "saved_search_limit"
    message = "A user can save at most {limit} searches."
