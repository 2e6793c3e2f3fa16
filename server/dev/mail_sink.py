"""An SMTP server that delivers nothing: it keeps each message in Redis and prints its link."""

import email
import email.policy
import os
import re

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from redis import Redis

from sceneway.config import Settings
from sceneway.schemas import ApiModel

RETENTION_SECONDS = 60 * 60
# Mail to this domain is refused, as a failing mail server would refuse it.
FAILING_DOMAIN = "mail-failure.test"


class ReceivedMail(ApiModel):
    to: str
    subject: str
    text: str
    link: str


class Mailbox:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_key_prefix}:mail:"

    def add_mail(self, mail: ReceivedMail) -> None:
        self.redis.rpush(self.key_prefix + mail.to, mail.model_dump_json())
        self.redis.expire(self.key_prefix + mail.to, RETENTION_SECONDS)

    def list_mail(self, recipient: str) -> list[ReceivedMail]:
        """Return the recipient's messages, oldest first."""
        entries = self.redis.lrange(self.key_prefix + recipient, 0, -1)
        return [ReceivedMail.model_validate_json(entry) for entry in entries]


class SinkHandler:
    def __init__(self, mailbox: Mailbox) -> None:
        self.mailbox = mailbox

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        recipient = envelope.rcpt_tos[0]
        if recipient.endswith(f"@{FAILING_DOMAIN}"):
            return "451 Local error in processing"
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        text = next(message.iter_parts()).get_content()
        link = re.findall(r"https?://\S+", text)[0]
        self.mailbox.add_mail(
            ReceivedMail(to=recipient, subject=message["Subject"], text=text, link=link)
        )
        print(f"Sign-in link for {recipient}: {link}", flush=True)
        if preview_url := os.environ.get("PREVIEW_URL"):
            print(f"In the preview: {preview_url}/#sceneway://sign-in?{link.partition('#')[2]}")
        return "250 OK"


def start_mail_sink(settings: Settings) -> Controller:
    handler = SinkHandler(Mailbox(settings))
    controller = Controller(handler, "127.0.0.1", settings.smtp_port, ready_timeout=30)
    controller.start()
    return controller
