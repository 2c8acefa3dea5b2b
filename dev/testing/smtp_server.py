"""An SMTP server on a free loopback port that keeps what it receives."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread

from tilia.core.settings import get_settings


class SmtpRequestHandler(StreamRequestHandler):
    server: "RecordingSmtpServer"
    disable_nagle_algorithm = True

    def send_reply(self, reply_code: int) -> None:
        self.wfile.write(f"{reply_code} tilia\r\n".encode())

    def read_message(self) -> EmailMessage:
        lines = [line.removeprefix(b".") for line in iter(self.rfile.readline, b".\r\n")]
        return message_from_bytes(b"".join(lines).replace(b"\r\n", b"\n"), policy=policy.default)

    def handle(self) -> None:
        if not self.server.is_available:
            return
        self.send_reply(220)
        for line in self.rfile:
            match line[:4].upper():
                case b"RCPT":
                    recipient = line.decode().partition("<")[2].partition(">")[0]
                    self.send_reply(self.server.reply_codes_by_recipient.get(recipient, 250))
                case b"DATA":
                    self.send_reply(354)
                    self.server.messages.append(self.read_message())
                    self.send_reply(250)
                case b"QUIT":
                    self.send_reply(221)
                    return
                case _:
                    self.send_reply(250)


class RecordingSmtpServer(ThreadingTCPServer):
    """While `is_available` is false it closes each connection without a greeting."""

    daemon_threads = True

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), SmtpRequestHandler)
        self.reset_state()

    def reset_state(self) -> None:
        self.is_available = True
        self.messages: list[EmailMessage] = []
        self.reply_codes_by_recipient: dict[str, int] = {}


@contextmanager
def use_smtp_server() -> Iterator[RecordingSmtpServer]:
    """Start a server and point SMTP_URL at it."""
    with RecordingSmtpServer() as server:
        Thread(target=server.serve_forever, daemon=True).start()
        os.environ["SMTP_URL"] = f"smtp://127.0.0.1:{server.server_address[1]}"
        get_settings.cache_clear()
        try:
            yield server
        finally:
            server.shutdown()
