"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_storage_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_storage_deletions")),
    )
    op.create_table(
        "pending_uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_uploads")),
    )
    op.create_table(
        "queue_progress",
        sa.Column(
            "queue",
            sa.Enum(
                "drafting",
                "recognition",
                "mail",
                "exports",
                "maintenance",
                name="queue",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_progress_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("queue", name=op.f("pk_queue_progress")),
    )
    op.create_table(
        "usage_counts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=False),
        sa.Column(
            "event_name",
            sa.Enum(
                "capture_opened",
                "draft_opened",
                "send_opened",
                "search_opened",
                "fees_opened",
                name="usageeventname",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_usage_counts")),
        sa.UniqueConstraint("event_date", "event_name", name=op.f("uq_usage_counts_event_date_event_name")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_email_released", sa.Boolean(), nullable=False),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("analytics_opt_in", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index(
        "uq_users_email", "users", ["email"], unique=True, postgresql_where=sa.text("NOT is_email_released")
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("tokens_issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("chambers_name", sa.Text(), nullable=False),
        sa.Column(
            "jurisdiction",
            sa.Enum(
                "ireland",
                "england_wales",
                "northern_ireland",
                name="jurisdiction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("post_nominals", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("dx", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "currency", sa.Enum("EUR", "GBP", name="currency", native_enum=False, length=32), nullable=False
        ),
        sa.Column("is_vat_registered", sa.Boolean(), nullable=False),
        sa.Column("vat_number", sa.Text(), nullable=True),
        sa.Column("vat_rate_pct", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("default_hourly_rate", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("bank_details", sa.Text(), nullable=False),
        sa.Column("fee_note_legend", sa.Text(), nullable=False),
        sa.Column("fee_note_prefix", sa.Text(), nullable=False),
        sa.Column("next_fee_note_number", sa.Integer(), nullable=False),
        sa.Column("last_issued_fee_note_number", sa.Integer(), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "subscription_status",
            sa.Enum(
                "trialing",
                "active",
                "past_due",
                "expired",
                "cancelled",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_workspaces_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_index(op.f("ix_workspaces_owner_id"), "workspaces", ["owner_id"], unique=False)
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "running",
                "ready",
                "failed",
                "discarded",
                name="exportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress_pct", sa.Integer(), nullable=False),
        sa.Column("last_progress_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_data_exports_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
    )
    op.create_index(
        op.f("ix_data_exports_workspace_id_created_at_id"),
        "data_exports",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "matters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("solicitor_reference", sa.Text(), nullable=False),
        sa.Column("court", sa.Text(), nullable=False),
        sa.Column("record_number", sa.Text(), nullable=False),
        sa.Column("folder_path", sa.Text(), nullable=False),
        sa.Column("contacts", postgresql.JSONB(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="matterstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_matters_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matters")),
    )
    op.create_index(
        op.f("ix_matters_workspace_id_updated_at_id"),
        "matters",
        ["workspace_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("owner", "clerk", "viewer", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("invited", "active", "removed", name="memberstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("sign_off", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_members_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_members_workspace_id_created_at_id"),
        "members",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_members_workspace_id_user_id"), "members", ["workspace_id", "user_id"], unique=True
    )
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column(
            "doc_type",
            sa.Enum(
                "fee_note",
                "attendance_note",
                "letter",
                "brief",
                "email",
                "note",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("letterhead_key", sa.Text(), nullable=True),
        sa.Column("style_rules", postgresql.JSONB(), nullable=False),
        sa.Column("footer_text", sa.Text(), nullable=False),
        sa.Column("file_name_pattern", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_templates_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
        sa.UniqueConstraint("workspace_id", "doc_type", name=op.f("uq_templates_workspace_id_doc_type")),
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_tombstones_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
    )
    op.create_index(op.f("ix_tombstones_workspace_id"), "tombstones", ["workspace_id"], unique=False)
    op.create_table(
        "vocabulary_terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("misheard_as", sa.Text(), nullable=False),
        sa.Column("sort_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_vocabulary_terms_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vocabulary_terms")),
        sa.UniqueConstraint(
            "workspace_id",
            "term",
            "misheard_as",
            name=op.f("uq_vocabulary_terms_workspace_id_term_misheard_as"),
        ),
    )
    op.create_index(
        op.f("ix_vocabulary_terms_workspace_id_sort_key_id"),
        "vocabulary_terms",
        ["workspace_id", "sort_key", "id"],
        unique=False,
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("entity_type", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("detail", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["members.id"], name=op.f("fk_audit_events_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_audit_events_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_actor_id_created_at_id"),
        "audit_events",
        ["actor_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_workspace_id_action_created_at_id"),
        "audit_events",
        ["workspace_id", "action", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_workspace_id_created_at_id"),
        "audit_events",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "captures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("audio", "photo", "text", name="capturekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column(
            "hint_type",
            sa.Enum(
                "fee_note",
                "attendance_note",
                "letter",
                "brief",
                "email",
                "note",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("matter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "upload_state",
            sa.Enum("queued", "uploaded", "failed", name="uploadstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("append_to_draft_id", sa.Uuid(), nullable=True),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column("alignment", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column("recognition_flags", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_captures_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["matter_id"], ["matters.id"], name=op.f("fk_captures_matter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_captures_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_captures")),
    )
    op.create_index(op.f("ix_captures_author_id"), "captures", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_captures_created_at"),
        "captures",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("upload_state = 'queued'"),
    )
    op.create_index(op.f("ix_captures_matter_id"), "captures", ["matter_id"], unique=False)
    op.create_index(
        op.f("ix_captures_workspace_id_created_at"), "captures", ["workspace_id", "created_at"], unique=False
    )
    op.create_table(
        "email_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign-in",
                "verification",
                "password-reset",
                "invitation",
                name="linkpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_email_links_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_email_links_token_hash")),
    )
    op.create_index(op.f("ix_email_links_email"), "email_links", ["email"], unique=False)
    op.create_index(op.f("ix_email_links_member_id"), "email_links", ["member_id"], unique=False)
    op.create_table(
        "capture_media",
        sa.Column("capture_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["capture_id"], ["captures.id"], name=op.f("fk_capture_media_capture_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("capture_id", "index", name=op.f("pk_capture_media")),
    )
    op.create_table(
        "drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("capture_id", sa.Uuid(), nullable=False),
        sa.Column("matter_id", sa.Uuid(), nullable=True),
        sa.Column("candidate_matter_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "fee_note",
                "attendance_note",
                "letter",
                "brief",
                "email",
                "note",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("document_date", sa.Date(), nullable=False),
        sa.Column("instruction", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(), nullable=False),
        sa.Column("review_flags", postgresql.JSONB(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "chosen_type",
            sa.Enum(
                "fee_note",
                "attendance_note",
                "letter",
                "brief",
                "email",
                "note",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_precomposed", sa.Boolean(), nullable=False),
        sa.Column("is_regenerating", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "ready",
                "sent",
                "failed",
                "archived",
                name="draftstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status_before_archive",
            sa.Enum(
                "processing",
                "ready",
                "sent",
                "failed",
                "archived",
                name="draftstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("processing_attempt", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("progress_pct", sa.Integer(), nullable=False),
        sa.Column("last_progress_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("has_changed_since_sent", sa.Boolean(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["capture_id"], ["captures.id"], name=op.f("fk_drafts_capture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["matter_id"], ["matters.id"], name=op.f("fk_drafts_matter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_drafts_template_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_drafts_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drafts")),
    )
    op.create_index(op.f("ix_drafts_capture_id"), "drafts", ["capture_id"], unique=False)
    op.create_index(
        op.f("ix_drafts_last_progress_at"),
        "drafts",
        ["last_progress_at"],
        unique=False,
        postgresql_where="status = 'processing'",
    )
    op.create_index(
        op.f("ix_drafts_matter_id_updated_at_id"), "drafts", ["matter_id", "updated_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_drafts_search_vector"), "drafts", ["search_vector"], unique=False, postgresql_using="gin"
    )
    op.create_index(op.f("ix_drafts_template_id"), "drafts", ["template_id"], unique=False)
    op.create_index(
        op.f("ix_drafts_workspace_id_status_type_updated_at_id"),
        "drafts",
        ["workspace_id", "status", "type", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_drafts_workspace_id_status_updated_at_id"),
        "drafts",
        ["workspace_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_drafts_workspace_id_type_updated_at_id"),
        "drafts",
        ["workspace_id", "type", "updated_at", "id"],
        unique=False,
        postgresql_where="deleted_at IS NULL",
    )
    op.create_index(
        op.f("ix_drafts_workspace_id_updated_at_id"),
        "drafts",
        ["workspace_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "recognition_chunks",
        sa.Column("capture_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("media_index", sa.Integer(), nullable=False),
        sa.Column("start_seconds", sa.Double(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=False),
        sa.Column("pcm", sa.LargeBinary(), nullable=False),
        sa.Column("result", postgresql.JSONB(), nullable=True),
        sa.Column("has_unusable_output", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["capture_id"], ["captures.id"], name=op.f("fk_recognition_chunks_capture_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("capture_id", "index", name=op.f("pk_recognition_chunks")),
    )
    op.create_table(
        "actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("matter_id", sa.Uuid(), nullable=True),
        sa.Column("draft_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column(
            "sort_date",
            sa.Date(),
            sa.Computed("COALESCE(due_date, '9999-12-31'::date)", persisted=True),
            nullable=False,
        ),
        sa.Column("block_id", sa.Uuid(), nullable=True),
        sa.Column("original_text", sa.Text(), nullable=False),
        sa.Column("is_text_edited", sa.Boolean(), nullable=False),
        sa.Column("is_due_date_edited", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_actions_draft_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["matter_id"], ["matters.id"], name=op.f("fk_actions_matter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_actions_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_actions")),
    )
    op.create_index(op.f("ix_actions_draft_id"), "actions", ["draft_id"], unique=False)
    op.create_index(op.f("ix_actions_matter_id"), "actions", ["matter_id"], unique=False)
    op.create_index(
        op.f("ix_actions_workspace_id_done_sort_date_created_at_id"),
        "actions",
        ["workspace_id", "done", "sort_date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "dispatches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "pdf", "docx", name="dispatchchannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cc", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_blind_copy", sa.Boolean(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("cover_note", sa.Text(), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("copy_key", sa.Text(), nullable=True),
        sa.Column("provider_message_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sending",
                "sent",
                "failed",
                "unconfirmed",
                name="dispatchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("accepted_recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("refused_recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_dispatches_draft_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["members.id"], name=op.f("fk_dispatches_sender_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_dispatches_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dispatches")),
    )
    op.create_index(
        op.f("ix_dispatches_draft_id_created_at_id"),
        "dispatches",
        ["draft_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_dispatches_sender_id"), "dispatches", ["sender_id"], unique=False)
    op.create_index(
        op.f("ix_dispatches_status_changed_at"),
        "dispatches",
        ["status_changed_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('pending', 'sending')"),
    )
    op.create_index(
        op.f("ix_dispatches_workspace_id_created_at"),
        "dispatches",
        ["workspace_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "draft_sources",
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("capture_id", sa.Uuid(), nullable=False),
        sa.Column("segment_span", postgresql.JSONB(), nullable=True),
        sa.Column("corrected_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["capture_id"], ["captures.id"], name=op.f("fk_draft_sources_capture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_draft_sources_draft_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("draft_id", "index", name=op.f("pk_draft_sources")),
    )
    op.create_index(op.f("ix_draft_sources_capture_id"), "draft_sources", ["capture_id"], unique=False)
    op.create_table(
        "draft_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "drafted",
                "edited",
                "regenerated",
                "appended",
                "restored",
                name="versionreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "fee_note",
                "attendance_note",
                "letter",
                "brief",
                "email",
                "note",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("matter_id", sa.Uuid(), nullable=True),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_draft_versions_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_draft_versions_draft_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["matter_id"], ["matters.id"], name=op.f("fk_draft_versions_matter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draft_versions")),
    )
    op.create_index(op.f("ix_draft_versions_author_id"), "draft_versions", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_draft_versions_draft_id_created_at_id"),
        "draft_versions",
        ["draft_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_draft_versions_matter_id"), "draft_versions", ["matter_id"], unique=False)
    op.create_table(
        "fee_lines",
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("hourly", "fixed", name="feelinekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=True),
        sa.Column("hours", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("rate", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("payee", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("vat_applies", sa.Boolean(), nullable=False),
        sa.Column("source_span", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_fee_lines_draft_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("draft_id", "index", name=op.f("pk_fee_lines")),
    )
    op.create_table(
        "issued_fee_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("addressee", postgresql.JSONB(), nullable=False),
        sa.Column("payer_name", sa.Text(), nullable=False),
        sa.Column(
            "currency", sa.Enum("EUR", "GBP", name="currency", native_enum=False, length=32), nullable=False
        ),
        sa.Column("vat_rate_pct", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("withholding_base", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replacement_draft_id", sa.Uuid(), nullable=True),
        sa.Column("printed_facts", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_issued_fee_notes_draft_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["replacement_draft_id"],
            ["drafts.id"],
            name=op.f("fk_issued_fee_notes_replacement_draft_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_issued_fee_notes_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_issued_fee_notes")),
        sa.UniqueConstraint("draft_id", name=op.f("uq_issued_fee_notes_draft_id")),
        sa.UniqueConstraint(
            "workspace_id", "sequence_number", name=op.f("uq_issued_fee_notes_workspace_id_sequence_number")
        ),
    )
    op.create_index(
        "ix_issued_fee_notes_outstanding",
        "issued_fee_notes",
        ["workspace_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("balance > 0"),
        postgresql_include=["currency", "payer_name", "issued_on", "balance"],
    )
    op.create_index(
        "ix_issued_fee_notes_payer",
        "issued_fee_notes",
        ["workspace_id", sa.literal_column("lower(payer_name)"), "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_issued_fee_notes_replacement_draft_id"),
        "issued_fee_notes",
        ["replacement_draft_id"],
        unique=False,
    )
    op.create_table(
        "step_claims",
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("processing_attempt", sa.Integer(), nullable=False),
        sa.Column("step_name", sa.Text(), nullable=False),
        sa.Column("first_claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_step_claims_draft_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("draft_id", "processing_attempt", "step_name", name=op.f("pk_step_claims")),
    )
    op.create_table(
        "fee_letters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("fee_note_id", sa.Uuid(), nullable=False),
        sa.Column("quoted_balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_fee_letters_draft_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["fee_note_id"],
            ["issued_fee_notes.id"],
            name=op.f("fk_fee_letters_fee_note_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_fee_letters_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fee_letters")),
        sa.UniqueConstraint("draft_id", name=op.f("uq_fee_letters_draft_id")),
    )
    op.create_index(op.f("ix_fee_letters_fee_note_id"), "fee_letters", ["fee_note_id"], unique=False)
    op.create_index(op.f("ix_fee_letters_workspace_id"), "fee_letters", ["workspace_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("fee_note_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("payment", "write_off", name="paymentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("withholding_tax", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["fee_note_id"], ["issued_fee_notes.id"], name=op.f("fk_payments_fee_note_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_payments_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_fee_note_id"), "payments", ["fee_note_id"], unique=False)
    op.create_index(
        op.f("ix_payments_workspace_id_paid_on"), "payments", ["workspace_id", "paid_on"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_payments_workspace_id_paid_on"), table_name="payments")
    op.drop_index(op.f("ix_payments_fee_note_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_fee_letters_workspace_id"), table_name="fee_letters")
    op.drop_index(op.f("ix_fee_letters_fee_note_id"), table_name="fee_letters")
    op.drop_table("fee_letters")
    op.drop_table("step_claims")
    op.drop_index(op.f("ix_issued_fee_notes_replacement_draft_id"), table_name="issued_fee_notes")
    op.drop_index("ix_issued_fee_notes_payer", table_name="issued_fee_notes")
    op.drop_index(
        "ix_issued_fee_notes_outstanding",
        table_name="issued_fee_notes",
        postgresql_where=sa.text("balance > 0"),
        postgresql_include=["currency", "payer_name", "issued_on", "balance"],
    )
    op.drop_table("issued_fee_notes")
    op.drop_table("fee_lines")
    op.drop_index(op.f("ix_draft_versions_matter_id"), table_name="draft_versions")
    op.drop_index(op.f("ix_draft_versions_draft_id_created_at_id"), table_name="draft_versions")
    op.drop_index(op.f("ix_draft_versions_author_id"), table_name="draft_versions")
    op.drop_table("draft_versions")
    op.drop_index(op.f("ix_draft_sources_capture_id"), table_name="draft_sources")
    op.drop_table("draft_sources")
    op.drop_index(op.f("ix_dispatches_workspace_id_created_at"), table_name="dispatches")
    op.drop_index(
        op.f("ix_dispatches_status_changed_at"),
        table_name="dispatches",
        postgresql_where=sa.text("status IN ('pending', 'sending')"),
    )
    op.drop_index(op.f("ix_dispatches_sender_id"), table_name="dispatches")
    op.drop_index(op.f("ix_dispatches_draft_id_created_at_id"), table_name="dispatches")
    op.drop_table("dispatches")
    op.drop_index(op.f("ix_actions_workspace_id_done_sort_date_created_at_id"), table_name="actions")
    op.drop_index(op.f("ix_actions_matter_id"), table_name="actions")
    op.drop_index(op.f("ix_actions_draft_id"), table_name="actions")
    op.drop_table("actions")
    op.drop_table("recognition_chunks")
    op.drop_index(op.f("ix_drafts_workspace_id_updated_at_id"), table_name="drafts")
    op.drop_index(
        op.f("ix_drafts_workspace_id_type_updated_at_id"),
        table_name="drafts",
        postgresql_where="deleted_at IS NULL",
    )
    op.drop_index(op.f("ix_drafts_workspace_id_status_updated_at_id"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_workspace_id_status_type_updated_at_id"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_template_id"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_search_vector"), table_name="drafts", postgresql_using="gin")
    op.drop_index(op.f("ix_drafts_matter_id_updated_at_id"), table_name="drafts")
    op.drop_index(
        op.f("ix_drafts_last_progress_at"), table_name="drafts", postgresql_where="status = 'processing'"
    )
    op.drop_index(op.f("ix_drafts_capture_id"), table_name="drafts")
    op.drop_table("drafts")
    op.drop_table("capture_media")
    op.drop_index(op.f("ix_email_links_member_id"), table_name="email_links")
    op.drop_index(op.f("ix_email_links_email"), table_name="email_links")
    op.drop_table("email_links")
    op.drop_index(op.f("ix_captures_workspace_id_created_at"), table_name="captures")
    op.drop_index(op.f("ix_captures_matter_id"), table_name="captures")
    op.drop_index(
        op.f("ix_captures_created_at"),
        table_name="captures",
        postgresql_where=sa.text("upload_state = 'queued'"),
    )
    op.drop_index(op.f("ix_captures_author_id"), table_name="captures")
    op.drop_table("captures")
    op.drop_index(op.f("ix_audit_events_workspace_id_created_at_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_workspace_id_action_created_at_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_actor_id_created_at_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(op.f("ix_vocabulary_terms_workspace_id_sort_key_id"), table_name="vocabulary_terms")
    op.drop_table("vocabulary_terms")
    op.drop_index(op.f("ix_tombstones_workspace_id"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_table("templates")
    op.drop_index(op.f("ix_members_workspace_id_user_id"), table_name="members")
    op.drop_index(op.f("ix_members_workspace_id_created_at_id"), table_name="members")
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_matters_workspace_id_updated_at_id"), table_name="matters")
    op.drop_table("matters")
    op.drop_index(op.f("ix_data_exports_workspace_id_created_at_id"), table_name="data_exports")
    op.drop_table("data_exports")
    op.drop_index(op.f("ix_workspaces_owner_id"), table_name="workspaces")
    op.drop_table("workspaces")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index("uq_users_email", table_name="users", postgresql_where=sa.text("NOT is_email_released"))
    op.drop_index(op.f("ix_users_email"), table_name="users")
    op.drop_table("users")
    op.drop_table("usage_counts")
    op.drop_table("queue_progress")
    op.drop_table("pending_uploads")
    op.drop_table("pending_storage_deletions")
