import getpass
import os
import subprocess

from tests.support.network import find_free_port
from tests.support.processes import ListeningProcess

MYSQLD = os.environ.get("MYSQLD", "mysqld")


class PrivateMysql(ListeningProcess):
    """A MySQL or MariaDB server with its data in `directory`, which a test may kill."""

    def __init__(self, directory):
        options = ["--no-defaults", f"--datadir={directory}/data", f"--user={getpass.getuser()}"]
        if "MariaDB" in subprocess.check_output([MYSQLD, "--version"], text=True):
            initialize = [
                "mariadb-install-db",
                *options,
                "--auth-root-authentication-method=normal",
            ]
        else:
            initialize = [MYSQLD, *options, "--initialize-insecure"]
            options.append("--mysqlx=OFF")
        subprocess.run(initialize, check=True, capture_output=True)

        port = find_free_port()
        options += ["--bind-address=127.0.0.1", f"--port={port}", "--socket=mysqld.sock"]
        super().__init__([MYSQLD, *options], port)
        self.database_url = f"mysql://root@127.0.0.1:{port}/chalkline"
