"""A local HTTP server that answers as an OpenAI-compatible inference server does."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from backsheet.adapters.inference_client import InferenceClient


@dataclass
class StubRequest:
    path: str
    headers: Message
    body: bytes

    def read_json(self):
        return json.loads(self.body)

    def read_form(self):
        """Return the bytes of each multipart field, by name."""
        header = f"Content-Type: {self.headers['Content-Type']}\r\n\r\n".encode()
        parts = message_from_bytes(header + self.body, policy=policy.HTTP).iter_parts()
        return {
            part.get_param("name", header="Content-Disposition"): part.get_payload(decode=True)
            for part in parts
        }


@dataclass
class StubReply:
    # Bytes are sent as they are; any other value is sent as JSON.
    body: object = b""
    status_code: int = 200
    headers: dict = field(default_factory=dict)
    # Withholds the reply until the stub stops, so that the client times out.
    is_withheld: bool = False


def build_chat_reply(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return StubReply({"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]})


# Replies that no adapter can use, by test id.
FAULTY_REPLIES = {
    "bad request": StubReply({"error": {"message": "Maximum context length exceeded"}}, 400),
    "wrong API key": StubReply({"error": "Unauthorized"}, 401),
    "overloaded": StubReply({"error": {"message": "Loading model"}}, 503),
    "error with status 200": StubReply({"error": "failed to read the request"}),
    "not JSON": StubReply(b"<html>Bad Gateway</html>"),
    "connection closed early": StubReply(b'{"text": "The mot', headers={"Content-Length": "500"}),
    "timeout": StubReply(is_withheld=True),
}


class InferenceStub(ThreadingHTTPServer):
    """Set `reply` to a StubReply, or to a function from a StubRequest to one."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.reply = StubReply(status_code=404)
        self.requests = []
        self.stop_event = Event()

    def create_client(self, **options):
        return InferenceClient(self.url, "test-model", **{"timeout_seconds": 2, **options})


class StubRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        stub = self.server
        request = StubRequest(self.path, self.headers, self.rfile.read(int(self.headers["Content-Length"])))
        stub.requests.append(request)
        reply = stub.reply(request) if callable(stub.reply) else stub.reply
        if reply.is_withheld:
            stub.stop_event.wait()
            return
        body = reply.body if isinstance(reply.body, bytes) else json.dumps(reply.body).encode()
        headers = {"Content-Type": "application/json", "Content-Length": str(len(body)), **reply.headers}
        with suppress(ConnectionError):
            self.send_response(reply.status_code)
            for name, value in headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(body)

    def log_message(self, *arguments):
        """Keep request lines out of the test output."""


@contextmanager
def run_inference_stub():
    with InferenceStub() as stub:
        Thread(target=stub.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield stub
        finally:
            stub.stop_event.set()
            stub.shutdown()
