from selectolax.lexbor import LexborHTMLParser
from starlette.routing import Route

from tests.factories.accounts import PASSWORD


class ConsoleClient:
    """Uses the console as a browser does. Paths are relative to /console."""

    def __init__(self, client):
        self.client = client

    async def get(self, path, **options):
        return await self.client.get(f"/console{path}", follow_redirects=True, **options)

    async def post(self, path, values=None, files=None):
        """Post values with only the CSRF token added."""
        token = (await self.read_hidden_values("/"))["csrf_token"]
        return await self._post(path, {"csrf_token": token, **(values or {})}, files)

    async def submit(self, path, values=None, files=None):
        """Open the form at path, then post values with its hidden inputs."""
        hidden_values = await self.read_hidden_values(path)
        return await self._post(path, {**hidden_values, "save": "Save", **(values or {})}, files)

    async def read_hidden_values(self, path):
        inputs = parse_page(await self.get(path)).css("input[type=hidden]")
        return {node.attributes["name"]: node.attributes.get("value") or "" for node in inputs}

    async def _post(self, path, values, files):
        return await self.client.post(
            f"/console{path}", data=values, files=files, follow_redirects=True
        )


def parse_page(response):
    return LexborHTMLParser(response.text)


async def sign_in_to_console(client, email):
    console = ConsoleClient(client)
    response = await console.submit("/login", {"email": email, "password": PASSWORD})
    response.raise_for_status()
    return console


def list_console_routes(app):
    console_mount = next(route for route in app.routes if getattr(route, "name", "") == "admin")
    return [route for route in console_mount.routes if isinstance(route, Route)]
