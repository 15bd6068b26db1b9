"""Access rules. A test fails for any route that depends on none."""

from collections.abc import Callable
from typing import Any, TypeVar

from fastapi import Depends

RuleT = TypeVar("RuleT", bound=Callable[..., Any])

ACCESS_RULES: set[Callable[..., Any]] = set()


def register_access_rule(dependency: RuleT) -> RuleT:
    """Mark dependency as one that decides who may call a route."""
    ACCESS_RULES.add(dependency)
    return dependency


@register_access_rule
async def allow_anyone() -> None:
    """Declare that the route needs no credentials."""


Public = Depends(allow_anyone)
