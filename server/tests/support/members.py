from uuid import uuid4

from httpx import ASGITransport, AsyncClient

from mezanino.auth.passwords import hash_password
from mezanino.auth.service import start_auth_session
from mezanino.auth.tokens import decode_refresh_token, encode_access_token
from mezanino.core.i18n import Language
from mezanino.core.services import PushPlatform
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.notifications.models import PushToken
from mezanino.office.context import open_context
from tests.support.database import insert_row
from tests.support.time import DEFAULT_NOW

PASSWORD = "correct horse battery"


class User(AsyncClient):
    """An HTTP client signed in as one member. Its access token follows the test clock."""

    def __init__(self, app, member, auth_session_id):
        super().__init__(
            transport=ASGITransport(app), base_url="http://test", auth=self.authorize_request
        )
        self.runtime = app.state.runtime
        self.actor = Actor(member.id, member.role, auth_session_id)
        self.id = str(member.id)
        self.email = member.email

    def build_access_token(self):
        now = self.runtime.services.clock.get_now()
        return encode_access_token(self.runtime.settings, actor=self.actor, now=now)

    def authorize_request(self, request):
        request.headers["Authorization"] = f"Bearer {self.build_access_token()}"
        return request


async def create_member(runtime, **values):
    defaults = {
        "name": "Lia Martins",
        "email": f"{uuid4().hex}@example.com",
        "password_hash": await hash_password(runtime.settings, PASSWORD),
        "language": Language.ENGLISH,
        "created_at": DEFAULT_NOW,
    }
    return await insert_row(runtime, Member(**defaults | values))


async def create_user(app, **values):
    runtime = app.state.runtime
    member = await create_member(runtime, **values)
    async with open_context(runtime) as context:
        tokens = await start_auth_session(context, verified_member=member, language=member.language)
    return User(app, member, decode_refresh_token(runtime.settings, tokens.refresh_token))


async def create_push_token(user):
    push_token = PushToken(
        token=uuid4().hex,
        platform=PushPlatform.IOS,
        member_id=user.actor.id,
        auth_session_id=user.actor.auth_session_id,
    )
    return (await insert_row(user.runtime, push_token)).token


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


def build_auth_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}
