from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import IO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from chalkline.errors import UnavailableError
from chalkline.logs import log_exception
from chalkline.settings import Settings

CLIENT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    connect_timeout=2,
    read_timeout=5,
    retries={"total_max_attempts": 1},
    # Not every S3-compatible store accepts the checksum trailers that boto3 sends by default.
    request_checksum_calculation="when_required",
)


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        log_exception("S3 request", error)
        raise UnavailableError("object store") from None


class S3ObjectStore:
    def __init__(self, settings: Settings) -> None:
        if not (settings.s3_bucket and settings.s3_access_key_id and settings.s3_secret_access_key):
            raise ValueError(
                "S3_ENDPOINT_URL is set, so S3_BUCKET, S3_ACCESS_KEY_ID and "
                "S3_SECRET_ACCESS_KEY are required"
            )
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def check_connection(self) -> None:
        with translate_errors():
            self._client.head_bucket(Bucket=self._bucket)

    def put_object(self, key: str, content: IO[bytes]) -> None:
        with translate_errors():
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def delete_object(self, key: str) -> None:
        with translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def create_download_url(self, key: str, filename: str, lifetime: timedelta) -> str:
        parameters = {
            "Bucket": self._bucket,
            "Key": key,
            "ResponseContentType": "application/zip",
            "ResponseContentDisposition": f'attachment; filename="{filename}"',
        }
        return self._client.generate_presigned_url(
            "get_object", Params=parameters, ExpiresIn=int(lifetime.total_seconds())
        )
