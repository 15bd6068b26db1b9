from garita.core.access import ACCESS_RULES, allow_anyone
from garita.core.cached_routes import TOPICS_BY_ENDPOINT
from tests.helpers.routes import list_api_routes


def collect_access_rules(dependant):
    rules = {dependant.call} & ACCESS_RULES
    return rules.union(*map(collect_access_rules, dependant.dependencies))


async def test_every_route_declares_an_access_rule(app):
    routes = list_api_routes(app)

    assert routes
    assert [route.path for route in routes if not collect_access_rules(route.dependant)] == []


async def test_every_cached_route_but_the_article_is_public(app):
    private_cached_paths = [
        route.path
        for route in list_api_routes(app)
        if route.endpoint in TOPICS_BY_ENDPOINT
        and collect_access_rules(route.dependant) != {allow_anyone}
    ]

    assert private_cached_paths == ["/articles/{id}"]
