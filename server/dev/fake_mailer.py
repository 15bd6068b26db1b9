"""Keeps mail instead of sending it."""

from pathlib import Path
from uuid import uuid4

import click

from garita.core.mail import Mail


class FakeMailer:
    """With an output_directory, each mail is also written there as JSON."""

    def __init__(self, output_directory: Path | None = None) -> None:
        self.sent_mails: list[Mail] = []
        self._output_directory = output_directory

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        if self._output_directory is not None:
            self._output_directory.mkdir(parents=True, exist_ok=True)
            path = self._output_directory / f"{uuid4()}.json"
            path.write_text(mail.model_dump_json(indent=2))
            click.echo(f"Mail to {mail.recipient} saved as {path}")
