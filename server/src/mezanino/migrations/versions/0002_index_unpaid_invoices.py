"""Index unpaid invoices in list order"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_invoices_unpaid_sequence_number",
        "invoices",
        ["sequence_number"],
        postgresql_where=sa.text("invoices.state = 'open'"),
    )
