from mithaq.escrow.urls import payments, release

urlpatterns = [*payments.urlpatterns, *release.urlpatterns]
