"""The production mailer against a local SMTP server."""

import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult, LoginPassword
from aiosmtplib import SMTPAuthenticationError, SMTPException

from garita.core.mail import Mail
from tests.helpers.smtp import Inbox, create_smtp_mailer, serve_smtp

MAIL = Mail(recipient="ana@example.com", subject="Tu código", text="¿Olvidaste tu contraseña?")
CREDENTIALS = {"smtp_username": "garita", "smtp_password": "secret"}
# The option of serve_smtp that takes the TLS context, for each GARITA_SMTP_SECURITY.
TLS_OPTION_NAMES = {"starttls": "tls_context", "tls": "implicit_tls_context"}


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def send_mail(inbox):
    async def send_mail(mail=MAIL, *, server_options=None, **settings):
        async with serve_smtp(inbox, **(server_options or {})) as server:
            await create_smtp_mailer(server, **settings).send_mail(mail)

    return send_mail


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    return authority


def create_tls_options(security, authority, host="127.0.0.1"):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(host).configure_cert(context)
    return {TLS_OPTION_NAMES[security]: context}


def create_auth_options(security, authority):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        is_valid = credentials == LoginPassword(b"garita", b"secret")
        return AuthResult(success=is_valid, handled=False)

    return {
        **create_tls_options(security, authority),
        "authenticator": check_credentials,
        "auth_required": True,
        # aiosmtpd counts only STARTTLS as TLS.
        "auth_require_tls": security == "starttls",
    }


async def test_text_arrives_as_typed(send_mail, inbox):
    await send_mail()

    assert inbox.messages[0].get_body(["plain"]).get_content() == MAIL.text


async def test_multipart_container_has_no_transfer_encoding(send_mail, inbox):
    await send_mail()

    assert inbox.messages[0]["Content-Transfer-Encoding"] is None


async def test_message_parses_without_defects(send_mail, inbox):
    await send_mail()

    assert [defect for part in inbox.messages[0].walk() for defect in part.defects] == []


@pytest.mark.parametrize("subject", ["Duda =?utf-8?q?a=0ABcc:_eva@example.com?=", "ñ" * 120])
async def test_subject_arrives_as_typed(send_mail, inbox, subject):
    await send_mail(MAIL.model_copy(update={"subject": subject}))

    assert inbox.messages[0]["Subject"] == subject


async def test_line_break_in_a_subject_adds_no_header(send_mail, inbox):
    await send_mail(MAIL.model_copy(update={"subject": "Duda\r\nX-Injected: 1"}))

    assert inbox.messages[0]["Subject"] == "Duda X-Injected: 1"


@pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")
@pytest.mark.parametrize("security", TLS_OPTION_NAMES)
async def test_mailer_authenticates_over_tls(send_mail, inbox, trusted_authority, security):
    options = create_auth_options(security, trusted_authority)

    await send_mail(server_options=options, smtp_security=security, **CREDENTIALS)

    assert inbox.recipients == [MAIL.recipient]


async def test_wrong_password_fails_the_delivery(send_mail, trusted_authority):
    options = create_auth_options("starttls", trusted_authority)
    credentials = {**CREDENTIALS, "smtp_password": "wrong"}

    with pytest.raises(SMTPAuthenticationError):
        await send_mail(server_options=options, smtp_security="starttls", **credentials)


@pytest.mark.parametrize("security", TLS_OPTION_NAMES)
async def test_untrusted_certificate_is_refused(send_mail, security):
    options = create_tls_options(security, trustme.CA())

    with pytest.raises((SMTPException, ssl.SSLError), match="CERTIFICATE_VERIFY_FAILED"):
        await send_mail(server_options=options, smtp_security=security)


@pytest.mark.parametrize("security", TLS_OPTION_NAMES)
async def test_certificate_of_another_host_is_refused(send_mail, trusted_authority, security):
    options = create_tls_options(security, trusted_authority, host="mail.example.com")

    with pytest.raises((SMTPException, ssl.SSLError), match="CERTIFICATE_VERIFY_FAILED"):
        await send_mail(server_options=options, smtp_security=security)


async def test_starttls_does_not_fall_back_to_plain_text(send_mail):
    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_mail(smtp_security="starttls")
