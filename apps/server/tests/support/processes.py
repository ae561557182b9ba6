"""Production processes, started as docs/deployment.md starts them."""

import os
import signal
import subprocess
import sys
from contextlib import suppress

from pydantic import SecretStr

from tests.support.network import HttpClient, find_free_port, is_listening, wait_until


def build_environment(settings):
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


class Process:
    """A process group that the `with` statement kills on exit."""

    def __init__(self, command, **options):
        self._command = command
        self._options = options

    def start(self):
        self._process = subprocess.Popen(self._command, start_new_session=True, **self._options)

    def kill(self):
        if self._process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.kill()


class ListeningProcess(Process):
    def __init__(self, command, port, **options):
        super().__init__(command, **options)
        self.port = port

    def start(self):
        super().start()
        try:
            wait_until(lambda: self._process.poll() is not None or is_listening(self.port), 60)
            assert self._process.returncode is None, f"{self._command} exited at start-up"
        except AssertionError:
            self.kill()
            raise

    def kill(self):
        super().kill()
        wait_until(lambda: not is_listening(self.port))


class Gunicorn(ListeningProcess):
    def __init__(self, settings, *arguments, factory="create_api_app", **options):
        port = find_free_port()
        command = [sys.executable, "-m", "gunicorn", "--no-control-socket", *arguments]
        command += [f"--bind=127.0.0.1:{port}", f"chalkline.production:{factory}()"]
        super().__init__(command, port, env=build_environment(settings), **options)
        self.url = f"http://127.0.0.1:{port}"
        self.client = HttpClient(self.url)


class Worker(Process):
    def __init__(self, settings, **options):
        command = [sys.executable, "-m", "celery", "--app=chalkline.worker", "worker"]
        command += ["--concurrency=1", "--loglevel=INFO"]
        super().__init__(command, env=build_environment(settings), **options)
