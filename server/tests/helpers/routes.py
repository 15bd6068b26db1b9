from fastapi.routing import APIRoute, iter_route_contexts


def list_api_routes(app):
    routes = iter_route_contexts(app.routes)
    return [route for route in routes if isinstance(route.original_route, APIRoute)]
