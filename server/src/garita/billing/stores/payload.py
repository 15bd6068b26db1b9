from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class StorePayload(BaseModel):
    """A store's camelCase JSON. Fields that a subclass does not declare are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, frozen=True)
