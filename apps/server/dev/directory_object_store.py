import secrets
import shutil
import time
from datetime import timedelta
from pathlib import Path
from typing import IO

from flask import Flask, Response, abort, send_from_directory, url_for
from itsdangerous import BadData, URLSafeSerializer


class DirectoryObjectStore:
    """Keeps objects in a local directory, and serves them behind signed links that expire."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._serializer = URLSafeSerializer(secrets.token_hex())

    def check_connection(self) -> None:
        pass

    def put_object(self, key: str, content: IO[bytes]) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as output:
            shutil.copyfileobj(content, output)

    def delete_object(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)

    def create_download_url(self, key: str, filename: str, lifetime: timedelta) -> str:
        signature = self._serializer.dumps([key, filename, time.time() + lifetime.total_seconds()])
        return url_for("download_object", signature=signature, _external=True)

    def register_download_route(self, app: Flask) -> None:
        @app.route("/dev/objects/<signature>")
        def download_object(signature: str) -> Response:
            try:
                key, filename, expiry_time = self._serializer.loads(signature)
            except BadData:
                abort(403)
            if time.time() > expiry_time:
                abort(403)
            return send_from_directory(
                self._directory, key, as_attachment=True, download_name=filename
            )
