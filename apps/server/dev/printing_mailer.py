from dataclasses import asdict, dataclass

from flask import Flask, Response, jsonify, request


@dataclass(frozen=True)
class SentMessage:
    recipient: str
    subject: str
    body: str


class PrintingMailer:
    """Prints each message instead of sending it."""

    def __init__(self) -> None:
        self._messages: list[SentMessage] = []

    def check_connection(self) -> None:
        pass

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        self._messages.append(SentMessage(recipient, subject, body))
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)

    def register_inbox_route(self, app: Flask) -> None:
        """Serve the messages that this process sent to `?recipient=`, oldest first."""

        @app.route("/dev/mail")
        def list_messages() -> Response:
            recipient = request.args["recipient"].lower()
            return jsonify([asdict(sent) for sent in self._messages if sent.recipient == recipient])
