"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "certifications",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "source",
            sa.Enum("RRA", "KC", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "origin",
            sa.Enum("file", "list", "detail", name="recordorigin", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("cert_number", sa.Text(collation="C"), nullable=False),
        sa.Column("cert_date", sa.Date(), nullable=False),
        sa.Column("agency_status", sa.Text(), nullable=True),
        sa.Column("product_name", sa.Text(), nullable=True),
        sa.Column("model_name", sa.Text(), nullable=True),
        sa.Column("derived_models", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=True),
        sa.Column("manufacturer", sa.Text(), nullable=True),
        sa.Column("country_name", sa.Text(), nullable=True),
        sa.Column("agency_category", sa.Text(), nullable=True),
        sa.Column("change_reason", sa.Text(), nullable=True),
        sa.Column("is_amended", sa.Boolean(), nullable=False),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("discovered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "changed", "cancelled", name="status", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status_reason",
            sa.Enum(
                "amended",
                "expired",
                "sanctioned",
                "unknown",
                "revoked",
                "surrendered",
                name="statusreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "phone",
                "tablet",
                "laptop",
                "computer",
                "wearable",
                "audio",
                "display",
                "camera",
                "network",
                "wireless",
                "power",
                "battery",
                "appliance",
                "lighting",
                "electrical_part",
                "industrial",
                "vehicle",
                "toy",
                "children",
                "household",
                "other",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("country_of_origin", sa.Text(), nullable=True),
        sa.Column("company_id", sa.Text(collation="C"), nullable=True),
        sa.Column("is_major_brand", sa.Boolean(), nullable=False),
        sa.Column("number_family", sa.Text(collation="C"), nullable=True),
        sa.Column("product_key", sa.Text(collation="C"), nullable=True),
        sa.Column("surfaced_date", sa.Date(), nullable=False),
        sa.Column("number_key", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_tokens", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certifications")),
        sa.UniqueConstraint(
            "source", "cert_number", name=op.f("uq_certifications_source_cert_number")
        ),
    )
    op.create_index(
        op.f("ix_certifications_cert_date_id"), "certifications", ["cert_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_certifications_company_id_cert_date_id"),
        "certifications",
        ["company_id", "cert_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_certifications_discovered_at"),
        "certifications",
        ["discovered_at"],
        unique=False,
        postgresql_where=sa.text("discovered_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_certifications_number_family"),
        "certifications",
        ["number_family"],
        unique=False,
        postgresql_where=sa.text("number_family IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_certifications_number_key"), "certifications", ["number_key"], unique=False
    )
    op.create_index(
        op.f("ix_certifications_product_key"), "certifications", ["product_key"], unique=False
    )
    op.create_index(
        "ix_certifications_search_tokens",
        "certifications",
        ["search_tokens"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_certifications_surfaced_date_cert_date_id"),
        "certifications",
        ["surfaced_date", "cert_date", "id"],
        unique=False,
        postgresql_where=sa.text("is_major_brand"),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("total_count", sa.Integer(), nullable=False),
        sa.Column("rra_count", sa.Integer(), nullable=False),
        sa.Column("kc_count", sa.Integer(), nullable=False),
        sa.Column("first_cert_date", sa.Date(), nullable=False),
        sa.Column("last_cert_date", sa.Date(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_tokens", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_index(
        "ix_companies_search_tokens",
        "companies",
        ["search_tokens"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_companies_total_count_id"), "companies", ["total_count", "id"], unique=False
    )
    op.create_table(
        "company_monthly",
        sa.Column("company_id", sa.Text(collation="C"), nullable=False),
        sa.Column("month", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "source",
            sa.Enum("RRA", "KC", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "month", "source", name=op.f("pk_company_monthly")),
    )
    op.create_table(
        "company_shares",
        sa.Column("company_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "category",
                "country",
                "manufacturer",
                "name",
                name="companyscope",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("spelling", sa.Text(collation="C"), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "scope", "key", "spelling", name=op.f("pk_company_shares")
        ),
    )
    op.create_table(
        "daily_stats",
        sa.Column(
            "source",
            sa.Enum("RRA", "KC", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("new_count", sa.Integer(), nullable=False),
        sa.Column("total_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("source", "date", name=op.f("pk_daily_stats")),
    )
    op.create_table(
        "recalls",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("recall_uid", sa.Text(), nullable=True),
        sa.Column("publish_date", sa.Date(), nullable=False),
        sa.Column(
            "recall_type",
            sa.Enum(
                "ordered",
                "recommended",
                "voluntary",
                name="recalltype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("product_name", sa.Text(), nullable=True),
        sa.Column("model_name", sa.Text(), nullable=True),
        sa.Column("company_name", sa.Text(), nullable=True),
        sa.Column("defect", sa.Text(), nullable=True),
        sa.Column("hazard", sa.Text(), nullable=True),
        sa.Column("remedy", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recalls")),
    )
    op.create_table(
        "register_summary",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("period_end_date", sa.Date(), nullable=False),
        sa.Column("company_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rra_company_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("kc_company_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_register_summary")),
    )
    op.create_table(
        "stat_shares",
        sa.Column(
            "scope",
            sa.Enum(
                "category", "country", "company", name="statscope", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("source", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "all",
                "1m",
                "3m",
                "previous_1m",
                "previous_3m",
                name="statperiod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("scope", "source", "period", "key", name=op.f("pk_stat_shares")),
    )
    op.create_index(
        op.f("ix_stat_shares_scope_source_period_count"),
        "stat_shares",
        ["scope", "source", "period", "count"],
        unique=False,
    )
    op.create_table(
        "sync_runs",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "source",
            sa.Enum("RRA", "KC", name="source", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "daily",
                "hourly",
                "recheck",
                "backfill",
                "import",
                name="runkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("run_date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "running",
                "succeeded",
                "failed",
                name="runstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt", sa.Integer(), nullable=True),
        sa.Column("date_from", sa.Date(), nullable=True),
        sa.Column("date_to", sa.Date(), nullable=True),
        sa.Column("read_through", sa.Date(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("upload_path", sa.Text(), nullable=True),
        sa.Column("fetched", sa.Integer(), nullable=False),
        sa.Column("inserted", sa.Integer(), nullable=False),
        sa.Column("updated", sa.Integer(), nullable=False),
        sa.Column("rejected", sa.Integer(), nullable=False),
        sa.Column("rejected_rows", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_runs")),
    )
    op.create_index(
        op.f("ix_sync_runs_source_kind_state_finished_at"),
        "sync_runs",
        ["source", "kind", "state", "finished_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sync_runs_source_run_date"), "sync_runs", ["source", "run_date"], unique=False
    )
    op.create_index(
        op.f("ix_sync_runs_upload_path"),
        "sync_runs",
        ["upload_path"],
        unique=False,
        postgresql_where=sa.text("upload_path IS NOT NULL"),
    )
    op.create_table(
        "recall_numbers",
        sa.Column("recall_id", sa.Text(collation="C"), nullable=False),
        sa.Column("cert_number", sa.Text(collation="C"), nullable=False),
        sa.Column("number_family", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["recall_id"],
            ["recalls.id"],
            name=op.f("fk_recall_numbers_recall_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recall_id", "cert_number", name=op.f("pk_recall_numbers")),
    )
    op.create_index(
        op.f("ix_recall_numbers_cert_number"), "recall_numbers", ["cert_number"], unique=False
    )
    op.create_index(
        op.f("ix_recall_numbers_number_family"), "recall_numbers", ["number_family"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_recall_numbers_number_family"), table_name="recall_numbers")
    op.drop_index(op.f("ix_recall_numbers_cert_number"), table_name="recall_numbers")
    op.drop_table("recall_numbers")
    op.drop_index(
        op.f("ix_sync_runs_upload_path"),
        table_name="sync_runs",
        postgresql_where=sa.text("upload_path IS NOT NULL"),
    )
    op.drop_index(op.f("ix_sync_runs_source_run_date"), table_name="sync_runs")
    op.drop_index(op.f("ix_sync_runs_source_kind_state_finished_at"), table_name="sync_runs")
    op.drop_table("sync_runs")
    op.drop_index(op.f("ix_stat_shares_scope_source_period_count"), table_name="stat_shares")
    op.drop_table("stat_shares")
    op.drop_table("register_summary")
    op.drop_table("recalls")
    op.drop_table("daily_stats")
    op.drop_table("company_shares")
    op.drop_table("company_monthly")
    op.drop_index(op.f("ix_companies_total_count_id"), table_name="companies")
    op.drop_index("ix_companies_search_tokens", table_name="companies", postgresql_using="gin")
    op.drop_table("companies")
    op.drop_index(
        op.f("ix_certifications_surfaced_date_cert_date_id"),
        table_name="certifications",
        postgresql_where=sa.text("is_major_brand"),
    )
    op.drop_index(
        "ix_certifications_search_tokens", table_name="certifications", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_certifications_product_key"), table_name="certifications")
    op.drop_index(op.f("ix_certifications_number_key"), table_name="certifications")
    op.drop_index(
        op.f("ix_certifications_number_family"),
        table_name="certifications",
        postgresql_where=sa.text("number_family IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_certifications_discovered_at"),
        table_name="certifications",
        postgresql_where=sa.text("discovered_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_certifications_company_id_cert_date_id"), table_name="certifications")
    op.drop_index(op.f("ix_certifications_cert_date_id"), table_name="certifications")
    op.drop_table("certifications")
