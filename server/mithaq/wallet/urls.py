from django.urls import path

from mithaq.wallet.views import history, payout_methods, withdrawals

urlpatterns = [
    path("wallet", history.WalletView.as_view()),
    path("wallet/entries", history.WalletEntryListView.as_view()),
    path("wallet/entries/<uuid:entry_id>", history.WalletEntryView.as_view()),
    path("wallet/statement", history.StatementView.as_view()),
    path("payout-methods", payout_methods.PayoutMethodListView.as_view()),
    path("payout-methods/check", payout_methods.PayoutAccountCheckView.as_view()),
    path("payout-methods/ewallets", payout_methods.EwalletListView.as_view()),
    path("payout-methods/<uuid:method_id>", payout_methods.PayoutMethodView.as_view()),
    path("withdrawals", withdrawals.WithdrawalCreateView.as_view()),
    path("withdrawals/confirmation", withdrawals.WithdrawalConfirmationView.as_view()),
    path("withdrawals/options", withdrawals.WithdrawalOptionsView.as_view()),
    path("withdrawals/<uuid:withdrawal_id>", withdrawals.WithdrawalView.as_view()),
    path("agent/cases/<uuid:case_id>/payout-method", payout_methods.PayoutMethodCaseView.as_view()),
]
