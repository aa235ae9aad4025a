import pytest
from websockets.asyncio.client import connect

from dev.processes import wait_until
from system_tests.support.deployment import get_credentials

PRIVATE_TEXT = "confidential"


@pytest.fixture
async def admin(deployment):
    await deployment.start_api()
    return await deployment.sign_in(*get_credentials("admin"))


async def test_log_holds_no_token_password_search_or_message_text(deployment, admin):
    member_id = (await admin.get("/me")).json()["id"]
    message = {"memberId": member_id, "from": PRIVATE_TEXT, "body": PRIVATE_TEXT}
    socket_url = f"ws://{admin.base_url.netloc.decode()}/ws?token={PRIVATE_TEXT}"

    (await admin.post("/messages", json=message)).raise_for_status()
    async with connect(socket_url, proxy=None):
        await admin.get(f"/{PRIVATE_TEXT}")
        await admin.get("/messages", params={"q": PRIVATE_TEXT})

    log_text = (deployment.log_directory / "api.log").read_text()
    access_token = admin.headers["Authorization"].removeprefix("Bearer ")
    private_values = (PRIVATE_TEXT, access_token, *get_credentials("admin"))
    assert len(deployment.read_log("api", route="/messages")) == 2
    assert [value for value in private_values if value in log_text] == []


async def test_500_is_logged_under_its_request_id_without_the_input(deployment, admin):
    async def read_errors():
        return deployment.read_log("api", level="error")

    # PostgreSQL quotes the name in its error: invalid input syntax for type integer.
    await deployment.database.execute("ALTER TABLE members ADD CHECK (name::int > 0) NOT VALID")

    response = await admin.patch("/me", json={"name": PRIVATE_TEXT})
    await wait_until(read_errors)

    request, error = deployment.read_log("api", request_id=response.headers["X-Request-ID"])
    assert (request["route"], request["status"]) == ("/me", 500)
    assert error["exception"][-1]["type"].endswith(".InvalidTextRepresentationError")
    assert PRIVATE_TEXT not in str(error)
