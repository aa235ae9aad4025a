from typing import Annotated

from pydantic import StringConstraints

from mezanino.core.schemas import RequestModel
from mezanino.core.services import PushPlatform

# Printable ASCII, which also keeps the value within the size limit of a B-tree index entry.
DeviceToken = Annotated[str, StringConstraints(min_length=1, max_length=1000, pattern=r"^[!-~]+$")]


class PushTokenCreate(RequestModel):
    token: DeviceToken
    platform: PushPlatform
