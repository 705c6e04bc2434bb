from django.urls import path

from mithaq.accounts.views import auth, me

urlpatterns = [
    path("auth/register", auth.RegisterView.as_view()),
    path("auth/login", auth.LoginView.as_view()),
    path("auth/otp/request", auth.SignInCodeView.as_view()),
    path("auth/otp/verify", auth.PhoneSignInView.as_view()),
    path("auth/otp/register", auth.PhoneRegisterView.as_view()),
    path("auth/password-reset/request", auth.PasswordResetCodeView.as_view()),
    path("auth/password-reset/verify", auth.PasswordResetView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("auth/logout-all", auth.LogoutAllView.as_view()),
    path("me", me.MeView.as_view()),
    path("me/confirmation-code", me.ConfirmationCodeView.as_view()),
    path("me/password", me.PasswordView.as_view()),
    path("me/email-verification/request", me.EmailVerificationCodeView.as_view()),
    path("me/email-verification/verify", me.EmailVerificationView.as_view()),
    path("me/email/request", me.EmailCodeView.as_view()),
    path("me/email/verify", me.EmailView.as_view()),
    path("me/phone/request", me.PhoneCodeView.as_view()),
    path("me/phone/verify", me.PhoneView.as_view()),
]
