import asyncio
import os
import shutil
import subprocess
from pathlib import Path

# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "nobody" if os.geteuid() == 0 else None


def find_program(name):
    """Debian keeps the server's programs off the PATH."""
    debian_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    search_path = os.pathsep.join([os.environ["PATH"], *map(str, debian_directories)])
    program = shutil.which(name, path=search_path)
    if program is None:
        raise FileNotFoundError(f"{name} must be on the PATH to start a PostgreSQL cluster")
    return program


class PostgresCluster:
    """A PostgreSQL server that belongs to one test."""

    def __init__(self, directory, port):
        self.url = f"postgresql://garita@127.0.0.1:{port}/garita"
        self._directory = directory
        self._options = f"-p {port} -h 127.0.0.1 -k {directory} -c fsync=off"

    async def initialize(self):
        if CLUSTER_OWNER:
            shutil.chown(self._directory, CLUSTER_OWNER)
        await self._run("initdb", "--username=garita", "--auth=trust", "--no-sync", "-E", "UTF8")

    async def start(self):
        await self._run("pg_ctl", "start", "--options", self._options, "--log", "server.log")

    async def stop(self, mode="fast"):
        await self._run("pg_ctl", "stop", "--mode", mode)

    async def _run(self, name, *arguments):
        await asyncio.to_thread(
            subprocess.run,
            [find_program(name), "--pgdata", "data", *arguments],
            cwd=self._directory,
            user=CLUSTER_OWNER,
            stdout=subprocess.DEVNULL,
            check=True,
        )
