from tests.support.reservations import build_slot


def build_series_request(room, start="10:00", end="11:00", *, week_count=3):
    return {**build_slot(room, start, end), "weekCount": week_count}


async def preview_series(user, request):
    return (await user.get("/reservation-series/preview", params=request)).raise_for_status().json()


async def post_series(user, request, preview):
    expected_occurrences = [
        {"start": occurrence["start"], **occurrence["quote"]}
        for occurrence in preview["occurrences"]
        if occurrence["quote"]
    ]
    body = {**request, "title": "Planning", "expectedOccurrences": expected_occurrences}
    return await user.post("/reservation-series", json=body)


async def create_series(user, request):
    response = await post_series(user, request, await preview_series(user, request))
    return response.raise_for_status().json()["reservations"]
