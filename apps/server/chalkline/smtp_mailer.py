import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from chalkline.errors import UnavailableError
from chalkline.logs import log_exception
from chalkline.settings import Settings

TIMEOUT_S = 5


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=TIMEOUT_S, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=TIMEOUT_S)
        )
        if mail.use_tls:
            host.starttls(context=context)
        if mail.username:
            host.login(mail.username, mail.password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    if settings.mail_sender is None:
        raise ValueError("MAIL_SERVER is set, so MAIL_SENDER is required")
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_security == "starttls",
        MAIL_USE_SSL=settings.mail_security == "tls",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    Mail(app)


class SmtpMailer:
    """Sends through the server that `init_mail` configured on the current application."""

    def check_connection(self) -> None:
        with self._connect():
            pass

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        with self._connect() as connection:
            connection.send(Message(subject, [recipient], body))

    @contextmanager
    def _connect(self) -> Iterator[Connection]:
        try:
            with VerifiedConnection(current_app.extensions["mail"]) as connection:
                yield connection
        except OSError as error:
            log_exception("SMTP connection", error)
            raise UnavailableError("mail server") from None
