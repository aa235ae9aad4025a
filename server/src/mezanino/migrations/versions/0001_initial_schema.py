"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "billing_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("invoice_count", sa.BigInteger(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_runs")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(NORMALIZE(name, NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "coffee",
                "tea",
                "soft_drink",
                "juice",
                "water",
                "pastry",
                "cookie",
                "sweet",
                "sandwich",
                "fruit",
                "stationery",
                "other",
                name="itemicon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(NORMALIZE(name, NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
    )
    op.create_table(
        "job_heartbeats",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_heartbeats")),
    )
    op.create_table(
        "office_settings",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("opening_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("closed_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("pay_per_use_hourly_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("mono_page_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("color_page_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("pix_key", sa.Text(), nullable=False),
        sa.Column("reception_phone", sa.Text(), nullable=False),
        sa.Column("help_url", sa.Text(), nullable=False),
        sa.Column("privacy_url", sa.Text(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_office_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_office_settings")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("executive", "meeting", name="roomtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("capacity", sa.BigInteger(), nullable=False),
        sa.Column("equipment", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("hourly_price", sa.BigInteger(), nullable=False),
        sa.Column("package_eligible", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("member", "staff", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "pt", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notify_front_desk", sa.Boolean(), nullable=False),
        sa.Column("notify_notices", sa.Boolean(), nullable=False),
        sa.Column("notify_cancellation_deadline", sa.Boolean(), nullable=False),
        sa.Column("notify_reservation_start", sa.Boolean(), nullable=False),
        sa.Column("notify_package_balance", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(NORMALIZE(name || ' '::text || email, NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_members_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
    )
    op.create_index(op.f("ix_members_company_id"), "members", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_members_search_text_id"), "members", ["search_text", "id"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("descriptions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["members.id"],
            name=op.f("fk_audit_entries_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_audit_entries_member_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_actor_id"), "audit_entries", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_member_id"), "audit_entries", ["member_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_auth_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_calendar_feeds_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("member_id", name=op.f("uq_calendar_feeds_member_id")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_feeds_token")),
    )
    op.create_table(
        "hour_packages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("total_minutes", sa.BigInteger(), nullable=False),
        sa.Column("used_minutes", sa.BigInteger(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.CheckConstraint(
            "used_minutes BETWEEN 0 AND total_minutes",
            name=op.f("ck_hour_packages_used_minutes_range"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_hour_packages_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hour_packages")),
    )
    op.create_index(
        op.f("ix_hour_packages_member_id_valid_until"),
        "hour_packages",
        ["member_id", "valid_until"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["caller_id"],
            ["members.id"],
            name=op.f("fk_idempotency_records_caller_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_idempotency_records")),
        sa.UniqueConstraint(
            "caller_id", "route", "key", name=op.f("uq_idempotency_records_caller_id_route_key")
        ),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("member_name", sa.Text(), nullable=False),
        sa.Column("payer_name", sa.Text(), nullable=False),
        sa.Column("payer_tax_id", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "overdue", "paid", "void", name="invoicestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=True),
        sa.Column("slip_path", sa.Text(), nullable=True),
        sa.Column("slip_barcode", sa.Text(), nullable=True),
        sa.Column(
            "is_overdue_push_sent", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(NORMALIZE(number || ' '::text || member_name || ' '::text || payer_name, NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(state = 'paid') = (paid_on IS NOT NULL)", name=op.f("ck_invoices_payment_date")
        ),
        sa.CheckConstraint(
            "state IN ('open', 'paid', 'void')", name=op.f("ck_invoices_stored_state")
        ),
        sa.CheckConstraint("total_cents > 0", name=op.f("ck_invoices_positive_total")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_invoices_member_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_invoices_sequence_number")),
    )
    op.create_index(
        op.f("ix_invoices_member_id_sequence_number"),
        "invoices",
        ["member_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_month_sequence_number"),
        "invoices",
        ["month", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_sequence_number_search_text"),
        "invoices",
        ["sequence_number", "search_text"],
        unique=False,
    )
    op.create_index(
        "ix_invoices_unpaid",
        "invoices",
        ["member_id", "due_date"],
        unique=False,
        postgresql_include=["total_cents"],
        postgresql_where=sa.text("invoices.state = 'open'"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("sender", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("taken_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(NORMALIZE(sender || ' '::text || body, NFKD), '[\\u0300-\\u036f]'::text, ''::text, 'g'::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_messages_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["taken_by"], ["members.id"], name=op.f("fk_messages_taken_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_member_id_created_at_sequence_number"),
        "messages",
        ["member_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_taken_by"), "messages", ["taken_by"], unique=False)
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "event",
                "lecture",
                "course",
                "notice",
                "promotion",
                name="noticecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("event_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_notices_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(
        op.f("ix_notices_created_at_sequence_number"),
        "notices",
        ["created_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "sent",
                "preparing",
                "delivered",
                "cancelled",
                name="orderstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_orders_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_orders_sequence_number")),
    )
    op.create_index(
        op.f("ix_orders_member_id_sequence_number"),
        "orders",
        ["member_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "ix_orders_open",
        "orders",
        ["sequence_number"],
        unique=False,
        postgresql_where=sa.text("orders.state IN ('sent', 'preparing')"),
    )
    op.create_index(op.f("ix_orders_updated_at"), "orders", ["updated_at"], unique=False)
    op.create_table(
        "password_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_password_tokens_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_tokens")),
    )
    op.create_index(
        op.f("ix_password_tokens_member_id"), "password_tokens", ["member_id"], unique=False
    )
    op.create_table(
        "print_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_path", sa.Text(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "file_type",
            sa.Enum("pdf", "docx", "jpg", "png", name="filetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pages", sa.BigInteger(), nullable=True),
        sa.Column("copies", sa.BigInteger(), nullable=False),
        sa.Column("color", sa.Boolean(), nullable=False),
        sa.Column("duplex", sa.Boolean(), nullable=False),
        sa.Column("page_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "sent",
                "printing",
                "ready",
                "collected",
                "rejected",
                name="printjobstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "pages IS NOT NULL OR state NOT IN ('ready', 'collected')",
            name=op.f("ck_print_jobs_pages_before_ready"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_print_jobs_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_print_jobs")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_print_jobs_sequence_number")),
    )
    op.create_index(
        op.f("ix_print_jobs_member_id_sequence_number"),
        "print_jobs",
        ["member_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "ix_print_jobs_pending",
        "print_jobs",
        ["sequence_number"],
        unique=False,
        postgresql_where=sa.text("print_jobs.state IN ('sent', 'printing')"),
    )
    op.create_index(
        "ix_print_jobs_ready",
        "print_jobs",
        ["sequence_number"],
        unique=False,
        postgresql_where=sa.text("print_jobs.state = 'ready'"),
    )
    op.create_index(op.f("ix_print_jobs_updated_at"), "print_jobs", ["updated_at"], unique=False)
    op.create_table(
        "room_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by_id"],
            ["members.id"],
            name=op.f("fk_room_blocks_created_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("fk_room_blocks_room_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room_blocks")),
    )
    op.create_index(op.f("ix_room_blocks_end"), "room_blocks", ["end"], unique=False)
    op.create_table(
        "sent_reminders",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_sent_reminders_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_sent_reminders")),
    )
    op.create_index(
        op.f("ix_sent_reminders_expires_at"), "sent_reminders", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_sent_reminders_member_id"), "sent_reminders", ["member_id"], unique=False
    )
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_waitlist_entries_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("fk_waitlist_entries_room_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "member_id",
            "start",
            "end",
            "room_id",
            name=op.f("uq_waitlist_entries_member_id_start_end_room_id"),
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_room_id_start"),
        "waitlist_entries",
        ["room_id", "start"],
        unique=False,
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("call", "visitor", "mail", name="alertkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sender", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column(
            "reply",
            sa.Enum(
                "onMyWay",
                "fiveMinutes",
                "notAvailable",
                name="visitorreply",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_alerts_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_alerts_message_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(
        op.f("ix_alerts_created_at_sequence_number"),
        "alerts",
        ["created_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alerts_member_id_created_at_sequence_number"),
        "alerts",
        ["member_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_alerts_message_id"), "alerts", ["message_id"], unique=False)
    op.create_index(
        "ix_alerts_unread",
        "alerts",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        "ix_alerts_waiting_mail",
        "alerts",
        ["created_at", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("alerts.kind = 'mail' AND alerts.collected_at IS NULL"),
    )
    op.create_table(
        "charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reservation",
                "late_cancellation",
                "pay_per_use",
                "pay_per_use_adjustment",
                "package",
                "package_adjustment",
                "order",
                "print_job",
                "manual",
                "manual_reversal",
                name="chargekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.Column("is_covered_by_package", sa.Boolean(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_charges_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_charges_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_charges")),
    )
    op.create_index(
        op.f("ix_charges_member_id_occurred_at"),
        "charges",
        ["member_id", "occurred_at"],
        unique=False,
    )
    op.create_index(op.f("ix_charges_occurred_at"), "charges", ["occurred_at"], unique=False)
    op.create_index(
        "ix_charges_uninvoiced",
        "charges",
        ["member_id", "occurred_at"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NULL"),
    )
    op.create_index(
        "uq_charges_event",
        "charges",
        ["ref_id"],
        unique=True,
        postgresql_where=sa.text("kind NOT IN ('pay_per_use_adjustment', 'package_adjustment')"),
    )
    op.create_table(
        "check_in_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_close_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hourly_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("minutes", sa.BigInteger(), nullable=True),
        sa.Column("package_minutes", sa.BigInteger(), nullable=False),
        sa.Column("pay_per_use_minutes", sa.BigInteger(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=True),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.Column("is_auto_closed", sa.Boolean(), nullable=False),
        sa.Column("is_flagged", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "minutes = package_minutes + pay_per_use_minutes",
            name=op.f("ck_check_in_sessions_minutes_sum"),
        ),
        sa.CheckConstraint(
            "out_at BETWEEN in_at AND auto_close_at", name=op.f("ck_check_in_sessions_out_at_range")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_check_in_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["package_id"],
            ["hour_packages.id"],
            name=op.f("fk_check_in_sessions_package_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_in_sessions")),
    )
    op.create_index(
        "ix_check_in_sessions_flagged",
        "check_in_sessions",
        ["in_at"],
        unique=False,
        postgresql_where=sa.text("is_flagged"),
    )
    op.create_index(
        op.f("ix_check_in_sessions_in_at"), "check_in_sessions", ["in_at"], unique=False
    )
    op.create_index(
        op.f("ix_check_in_sessions_member_id_in_at_id"),
        "check_in_sessions",
        ["member_id", "in_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_in_sessions_package_id"), "check_in_sessions", ["package_id"], unique=False
    )
    op.create_index(
        "uq_check_in_sessions_open",
        "check_in_sessions",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text("out_at IS NULL"),
    )
    op.create_table(
        "notice_receipts",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_notice_receipts_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_notice_receipts_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "notice_id", name=op.f("pk_notice_receipts")),
    )
    op.create_index(
        op.f("ix_notice_receipts_notice_id"), "notice_receipts", ["notice_id"], unique=False
    )
    op.create_table(
        "package_usages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("reservation", "session", name="usagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("minutes", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("minutes > 0", name=op.f("ck_package_usages_positive_minutes")),
        sa.ForeignKeyConstraint(
            ["package_id"],
            ["hour_packages.id"],
            name=op.f("fk_package_usages_package_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_package_usages")),
        sa.UniqueConstraint(
            "ref_id", "package_id", name=op.f("uq_package_usages_ref_id_package_id")
        ),
    )
    op.create_index(
        op.f("ix_package_usages_package_id_occurred_at"),
        "package_usages",
        ["package_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_push_tokens_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_auth_session_id"), "push_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_push_tokens_member_id"), "push_tokens", ["member_id"], unique=False)
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("block_id", sa.Uuid(), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "booked",
                "changed",
                "cancelled",
                "completed",
                name="reservationstate",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("package_id", sa.Uuid(), nullable=True),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("is_cost_due", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.text('tstzrange(start, "end")'), "&&"),
            (sa.column("room_id"), "="),
            where=sa.text("reservations.state IS DISTINCT FROM 'cancelled'"),
            using="gist",
            name="ex_reservations_overlap",
        ),
        sa.CheckConstraint(
            "num_nulls(member_id, block_id) = 1 AND num_nulls(state, block_id) = 1",
            name=op.f("ck_reservations_member_or_block"),
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_reservations_start_before_end")),
        sa.ForeignKeyConstraint(
            ["block_id"],
            ["room_blocks.id"],
            name=op.f("fk_reservations_block_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_reservations_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["package_id"],
            ["hour_packages.id"],
            name=op.f("fk_reservations_package_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_reservations_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
    )
    op.create_index(
        "ix_reservations_active_end",
        "reservations",
        ["end"],
        unique=False,
        postgresql_where=sa.text("reservations.state IN ('booked', 'changed')"),
    )
    op.create_index(
        op.f("ix_reservations_block_id"),
        "reservations",
        ["block_id"],
        unique=False,
        postgresql_where=sa.text("block_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reservations_member_id_start_id"),
        "reservations",
        ["member_id", "start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reservations_package_id"), "reservations", ["package_id"], unique=False
    )
    op.create_index(
        op.f("ix_reservations_room_id_start"), "reservations", ["room_id", "start"], unique=False
    )
    op.create_index(op.f("ix_reservations_start"), "reservations", ["start"], unique=False)
    op.create_table(
        "expected_visitors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("expected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alerts.id"],
            name=op.f("fk_expected_visitors_alert_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_expected_visitors_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expected_visitors")),
    )
    op.create_index(
        op.f("ix_expected_visitors_alert_id"), "expected_visitors", ["alert_id"], unique=False
    )
    op.create_index(
        op.f("ix_expected_visitors_expected_at"), "expected_visitors", ["expected_at"], unique=False
    )
    op.create_index(
        op.f("ix_expected_visitors_member_id_expected_at_id"),
        "expected_visitors",
        ["member_id", "expected_at", "id"],
        unique=False,
    )
    op.create_table(
        "outbox_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("email", "push", name="outboxkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_outbox_entries_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["push_token"],
            ["push_tokens.token"],
            name=op.f("fk_outbox_entries_push_token"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_entries")),
    )
    op.create_index(
        op.f("ix_outbox_entries_next_attempt_at"),
        "outbox_entries",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_entries_push_token"), "outbox_entries", ["push_token"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_entries_record_id"), "outbox_entries", ["record_id"], unique=False
    )
