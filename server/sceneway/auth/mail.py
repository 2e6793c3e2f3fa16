"""The sign-in e-mail and its delivery over SMTP."""

import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from flask import render_template

from sceneway.auth.magic_links import MAGIC_LINK_LIFETIME_MINUTES
from sceneway.config import Settings
from sceneway.errors import ApiError

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


def compose_magic_link_message(settings: Settings, email: str, token: str) -> EmailMessage:
    # A fragment never reaches a server, so the token stays out of access logs.
    link = f"{str(settings.public_url).rstrip('/')}/auth/magic/open#token={token}"
    values = {"link": link, "email": email, "lifetime_minutes": MAGIC_LINK_LIFETIME_MINUTES}
    message = EmailMessage()
    message["Subject"] = "Your Sceneway sign-in link"
    message["From"] = settings.mail_from
    message["To"] = email
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(render_template("magic_link_mail.txt", **values))
    message.add_alternative(render_template("magic_link_mail.html", **values), subtype="html")
    return message


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(settings: Settings, message: EmailMessage) -> None:
    """Hand the message to the mail server, or raise an `ApiError` that says why not."""
    try:
        with connect_smtp(settings) as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)
    except smtplib.SMTPRecipientsRefused as error:
        raise ApiError(400, "email_refused", "The mail server refused the recipient.") from error
    except OSError as error:
        logger.exception("SMTP delivery through %s failed.", settings.smtp_host)
        raise ApiError(503, "mail_unavailable", "The mail server is unavailable.") from error
