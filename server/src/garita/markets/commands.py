# PENDING(markets)
import click

COMMANDS: list[click.Command] = []
