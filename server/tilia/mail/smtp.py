"""Builds a message and hands it to the server at SMTP_URL."""

import smtplib
import ssl
from email.headerregistry import ContentTypeHeader
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, parseaddr
from typing import cast
from urllib.parse import unquote

from email_validator import validate_email
from pydantic import AnyUrl

from tilia.core.settings import get_settings
from tilia.mail.models import OutboxMail

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORTS_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class MailRejectedError(Exception):
    """The server is reachable, but this one mail did not get through."""

    def __init__(self, reply_code: int | None) -> None:
        super().__init__(f"SMTP server replied {reply_code}")
        self.reply_code = reply_code
        self.is_permanent = reply_code is not None and reply_code >= 500


def encode_address(address: str) -> str:
    """Return `address` with an ASCII domain: few relays accept an international one."""
    validated_address = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return validated_address.ascii_email or address


def build_message(mail: OutboxMail) -> EmailMessage:
    sender = get_settings().mail_from
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage(SMTP)
    message["From"] = sender
    message["To"] = encode_address(mail.recipient)
    if mail.reply_to:
        message["Reply-To"] = encode_address(mail.reply_to)
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(mail.created_at)
    # The same in every attempt, so that a mailbox can discard a repeated delivery.
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    # Not every relay accepts an 8-bit body.
    message.set_content(mail.text, cte="quoted-printable")
    for attachment in mail.attachments:
        content_type = cast(
            ContentTypeHeader, SMTP.header_factory("Content-Type", attachment.media_type)
        )
        message.add_attachment(
            attachment.content,
            maintype=content_type.maintype,
            subtype=content_type.subtype,
            params=dict(content_type.params),
            filename=attachment.file_name,
        )
    return message


def open_connection(url: AnyUrl) -> smtplib.SMTP:
    host = (url.host or "").strip("[]")
    port = url.port or DEFAULT_PORTS_BY_SCHEME[url.scheme]
    if url.scheme == "smtps":
        # smtplib's own default context does not verify the certificate.
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def deliver_mail(mail: OutboxMail) -> None:
    """Raise `MailRejectedError`, or `OSError` when the server cannot take any mail."""
    url = get_settings().smtp_url
    recipient = encode_address(mail.recipient)
    message = build_message(mail)
    with open_connection(url) as connection:
        if url.scheme == "smtp+starttls":
            connection.starttls(context=ssl.create_default_context())
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        try:
            connection.send_message(message, to_addrs=[recipient])
        except smtplib.SMTPRecipientsRefused as error:
            raise MailRejectedError(error.recipients[recipient][0]) from error
        except smtplib.SMTPDataError as error:
            raise MailRejectedError(error.smtp_code) from error
        except smtplib.SMTPServerDisconnected as error:
            raise MailRejectedError(None) from error
