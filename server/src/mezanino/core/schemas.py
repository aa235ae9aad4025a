"""Base classes of request and response bodies."""

from contextvars import ContextVar
from datetime import UTC, datetime, tzinfo
from typing import Annotated, Any, ClassVar, Self

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

response_time_zone: ContextVar[tzinfo] = ContextVar("response_time_zone", default=UTC)


def convert_to_response_time_zone(timestamp: datetime) -> datetime:
    return timestamp.astimezone(response_time_zone.get())


# A response timestamp: it carries the office's UTC offset.
OfficeTimestamp = Annotated[datetime, AfterValidator(convert_to_response_time_zone)]


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class UpdateModel(RequestModel):
    """A PATCH body. A null clears a field named in `nullable_fields` and is ignored elsewhere."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    def get_changes(self) -> dict[str, Any]:
        return {
            name: value
            for name, value in self.model_dump(exclude_unset=True).items()
            if value is not None or name in self.nullable_fields
        }


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        serialize_by_alias=True,
        validate_by_alias=False,
        validate_by_name=True,
    )

    @classmethod
    def build_from(cls, source: object, /, **values: object) -> Self:
        """Build a response from `values`, reading every other field from `source`."""
        attributes = {name: getattr(source, name) for name in cls.model_fields.keys() - values}
        return cls(**attributes, **values)
