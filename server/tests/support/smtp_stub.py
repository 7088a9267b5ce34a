"""A real SMTP server on loopback whose replies a test controls."""

import asyncio
import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class SmtpStub:
    def __init__(self, port):
        self.port = port
        self.envelopes = []
        # Maps an address to the reply that refuses it.
        self.recipient_replies = {}
        # What follows the message content: "accept", "reject", "withhold_reply" or "disconnect".
        self.data_behavior = "accept"
        self.disconnects_on_quit = False

    @property
    def messages(self):
        return [message_from_bytes(envelope.content, policy=policy.default) for envelope in self.envelopes]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.recipient_replies:
            return self.recipient_replies[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.data_behavior == "reject":
            return "554 Rejected"
        self.envelopes.append(envelope)
        if self.data_behavior == "withhold_reply":
            await asyncio.Event().wait()
        if self.data_behavior == "disconnect":
            server.transport.abort()
        return "250 OK"

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802
        if self.disconnects_on_quit:
            server.transport.abort()
        return "221 Bye"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_stub(**server_options):
    stub = SmtpStub(find_free_port())
    controller = Controller(
        stub, "127.0.0.1", stub.port, server_hostname="localhost", ready_timeout=30, **server_options
    )
    controller.start()
    try:
        yield stub
    finally:
        controller.stop()
