import asyncio

from click.testing import CliRunner

from mezanino.cli import main

ADMIN_EMAIL = "Helena@Example.com"
ADMIN_PASSWORD = "long-enough-password"
CREATE_OFFICE_COMMAND = (
    "create-office --name Mezanino --city Recife --pay-per-use-hourly-price-cents 2000 "
    "--mono-page-price-cents 50 --color-page-price-cents 150 --admin-name Helena "
    f"--admin-email {ADMIN_EMAIL} --admin-password {ADMIN_PASSWORD}"
)


async def invoke_cli(database_url, command, *, environment=None, answer=None):
    runner = CliRunner(
        env={"DATABASE_URL": database_url, "BCRYPT_ROUNDS": "4", **(environment or {})}
    )
    return await asyncio.to_thread(runner.invoke, main, command, input=answer)
