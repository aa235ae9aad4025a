from collections import Counter


def get_refusal(response):
    """Return the status and the error code of a response."""
    return response.status_code, response.json().get("code")


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def list_items(user, path, **params):
    return (await user.get(path, params=params)).raise_for_status().json()["items"]
