import asyncio


async def run_command(*command, environment=None):
    process = await asyncio.create_subprocess_exec(*command, env=environment)
    exit_code = await process.wait()
    assert exit_code == 0, f"command={command} failed with exit_code={exit_code}"
