PNG_CONTENT = b"\x89PNG\r\n\x1a\n" + bytes(32)
JPG_CONTENT = b"\xff\xd8\xff\xe0" + bytes(32)


async def post_print_job(user, content=PNG_CONTENT, name="Planta.png", *, headers=None, **fields):
    files = {"file": (name, content, "application/octet-stream")}
    return await user.post("/print-jobs", files=files, data=fields, headers=headers)


async def create_print_job(user, *file, **fields):
    return (await post_print_job(user, *file, **fields)).raise_for_status().json()


async def update_print_job(user, job, **body):
    return await user.patch(f"/print-jobs/{job['id']}", json=body)


async def move_print_job(staff, job, *states):
    for state in states:
        (await update_print_job(staff, job, state=state, reason="Too blurry")).raise_for_status()


def list_stored_files(runtime):
    return list(runtime.settings.upload_directory.glob("*"))
