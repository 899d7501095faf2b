"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_purges",
        sa.Column("deleted_user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("deleted_user_id", name=op.f("pk_pending_purges")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("has_ai_consent", sa.Boolean(), nullable=False),
        sa.Column("personal_instructions", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pro_will_renew", sa.Boolean(), nullable=False),
        sa.Column(
            "pro_store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("pruned_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False
    )
    op.create_table(
        "apple_refresh_tokens",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("encrypted_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_apple_refresh_tokens_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "client_id", name=op.f("pk_apple_refresh_tokens")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "characters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("persona", sa.Text(), nullable=False),
        sa.Column("greeting", sa.Text(), nullable=False),
        sa.Column(
            "voice_id",
            sa.Enum(
                "sage",
                "breeze",
                "atlas",
                "spark",
                "river",
                "ember",
                name="voiceid",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("avatar_photo_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_characters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_characters")),
    )
    op.create_index(
        op.f("ix_characters_user_id_revision"), "characters", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "chat",
                "document",
                "transcript",
                name="conversationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("character_id", sa.Uuid(), nullable=True),
        sa.Column("character_name_snapshot", sa.Text(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("transcript_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_renamed", sa.Boolean(), nullable=False),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("active_answer_id", sa.Uuid(), nullable=True),
        sa.Column("next_position", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_conversations")),
    )
    op.create_index(
        "ix_conversations_search_terms",
        "conversations",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        op.f("ix_conversations_user_id_revision"),
        "conversations",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing", "ready", "failed", name="documentstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "invalid_code",
                "invalid_identity_token",
                "quota_exceeded",
                "consent_required",
                "account_suspended",
                "not_found",
                "conflict",
                "document_not_ready",
                "purchase_pending",
                "purchase_already_claimed",
                "request_too_large",
                "file_too_large",
                "storage_full",
                "unsupported_file",
                "file_damaged",
                "image_too_large",
                "pdf_no_text",
                "pdf_password_protected",
                "pdf_too_many_pages",
                "audio_too_long",
                "no_audio_track",
                "no_speech",
                "content_refused",
                "invalid_receipt",
                "rate_limited",
                "attempt_limit_exceeded",
                "internal_error",
                "provider_error",
                "capability_unavailable",
                "service_unavailable",
                "timeout",
                "source_missing",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_documents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_documents")),
    )
    op.create_index(
        "ix_documents_search_terms",
        "documents",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        op.f("ix_documents_user_id_revision"), "documents", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum(
                "email", "apple", "google", name="identityprovider", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "image",
                "image_edit",
                "video",
                "music",
                "transcription",
                "document",
                name="jobtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "succeeded",
                "failed",
                "canceled",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("input", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("progress", sa.Double(), nullable=True),
        sa.Column(
            "error",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "invalid_code",
                "invalid_identity_token",
                "quota_exceeded",
                "consent_required",
                "account_suspended",
                "not_found",
                "conflict",
                "document_not_ready",
                "purchase_pending",
                "purchase_already_claimed",
                "request_too_large",
                "file_too_large",
                "storage_full",
                "unsupported_file",
                "file_damaged",
                "image_too_large",
                "pdf_no_text",
                "pdf_password_protected",
                "pdf_too_many_pages",
                "audio_too_long",
                "no_audio_track",
                "no_speech",
                "content_refused",
                "invalid_receipt",
                "rate_limited",
                "attempt_limit_exceeded",
                "internal_error",
                "provider_error",
                "capability_unavailable",
                "service_unavailable",
                "timeout",
                "source_missing",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("result_id", sa.Uuid(), nullable=True),
        sa.Column("retry_job_id", sa.Uuid(), nullable=True),
        sa.Column("provider_job_id", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "quota_type",
            sa.Enum(
                "message",
                "image",
                "video",
                "song",
                "document",
                "transcriptionMinute",
                "speech",
                "dictation",
                name="quotatype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("quota_cost", sa.Integer(), nullable=False),
        sa.Column("charged_on", sa.Date(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("needs_release", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_jobs")),
    )
    op.create_index(
        "ix_jobs_active",
        "jobs",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(op.f("ix_jobs_finished_at"), "jobs", ["finished_at"], unique=False)
    op.create_index(
        "ix_jobs_needs_release",
        "jobs",
        ["finished_at"],
        unique=False,
        postgresql_where=sa.text("needs_release"),
    )
    op.create_index(op.f("ix_jobs_user_id_revision"), "jobs", ["user_id", "revision"], unique=False)
    op.create_table(
        "media_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("image", "video", "song", name="mediatype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("thumbhash", sa.Text(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column(
            "aspect_ratio",
            sa.Enum(
                "1:1",
                "3:4",
                "4:3",
                "9:16",
                "16:9",
                name="aspectratio",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "style",
            sa.Enum(
                "photo",
                "poster",
                "neon",
                "night",
                "watercolor",
                "anime",
                "avatar",
                name="imagestyle",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("lyrics", sa.Text(), nullable=True),
        sa.Column(
            "genre",
            sa.Enum(
                "pop",
                "rock",
                "hip_hop",
                "lo_fi",
                "jazz",
                "electronic",
                "folk",
                "classical",
                name="genre",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("waveform", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_media_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_media_items")),
    )
    op.create_index(
        "ix_media_items_search_terms",
        "media_items",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        op.f("ix_media_items_user_id_revision"),
        "media_items",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "narrations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_narrations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_narrations")),
    )
    op.create_index(op.f("ix_narrations_created_at"), "narrations", ["created_at"], unique=False)
    op.create_table(
        "photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_expires_at"), "photos", ["expires_at"], unique=False)
    op.create_table(
        "purchases",
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("period_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renewal_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "purchase_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "quota_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "message",
                "image",
                "video",
                "song",
                "document",
                "transcriptionMinute",
                "speech",
                "dictation",
                name="quotatype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("used", sa.Integer(), nullable=False),
        sa.Column("attempted", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quota_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", "type", name=op.f("pk_quota_usage")),
    )
    op.create_table(
        "reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("message", "media", name="reporttargettype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "offensive",
                "sexual",
                "dangerous",
                "inaccurate",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_reports")),
    )
    op.create_table(
        "source_indexes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("document", "transcript", name="sourcekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("passage_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_source_indexes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_source_indexes")),
        sa.UniqueConstraint(
            "user_id", "kind", "source_id", name=op.f("uq_source_indexes_user_id_kind_source_id")
        ),
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "character",
                "conversation",
                "message",
                "job",
                "media",
                "document",
                "transcript",
                name="entitytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "type", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_revision"), "tombstones", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "transcripts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Double(), nullable=False),
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("waveform", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("segments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_transcripts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_transcripts")),
    )
    op.create_index(
        "ix_transcripts_search_terms",
        "transcripts",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        op.f("ix_transcripts_user_id_revision"),
        "transcripts",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "streaming",
                "done",
                "failed",
                "stopped",
                name="messagestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "intent",
            sa.Enum("summarize", "key_points", "quiz", name="intent", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("replaces_id", sa.Uuid(), nullable=True),
        sa.Column("is_discarded", sa.Boolean(), nullable=False),
        sa.Column(
            "error",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "invalid_code",
                "invalid_identity_token",
                "quota_exceeded",
                "consent_required",
                "account_suspended",
                "not_found",
                "conflict",
                "document_not_ready",
                "purchase_pending",
                "purchase_already_claimed",
                "request_too_large",
                "file_too_large",
                "storage_full",
                "unsupported_file",
                "file_damaged",
                "image_too_large",
                "pdf_no_text",
                "pdf_password_protected",
                "pdf_too_many_pages",
                "audio_too_long",
                "no_audio_track",
                "no_speech",
                "content_refused",
                "invalid_receipt",
                "rate_limited",
                "attempt_limit_exceeded",
                "internal_error",
                "provider_error",
                "capability_unavailable",
                "service_unavailable",
                "timeout",
                "source_missing",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("citations", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("source_chunks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_sampled", sa.Boolean(), nullable=False),
        sa.Column("charged_on", sa.Date(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_stop_requested", sa.Boolean(), nullable=False),
        sa.Column("is_followed", sa.Boolean(), nullable=False),
        sa.Column("completed_section_count", sa.Integer(), nullable=False),
        sa.Column("section_count", sa.Integer(), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "conversation_id"],
            ["conversations.user_id", "conversations.id"],
            name=op.f("fk_messages_user_id_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_messages")),
    )
    op.create_index(
        "ix_messages_search_terms",
        "messages",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        "ix_messages_streaming",
        "messages",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'streaming'"),
    )
    op.create_index(
        op.f("ix_messages_user_id_conversation_id_position"),
        "messages",
        ["user_id", "conversation_id", "position"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_user_id_created_at"), "messages", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "passages",
        sa.Column("index_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("location", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("segment_starts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["index_id"],
            ["source_indexes.id"],
            name=op.f("fk_passages_index_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("index_id", "position", name=op.f("pk_passages")),
    )
    op.create_index(
        op.f("ix_passages_index_id_location"), "passages", ["index_id", "location"], unique=False
    )
    op.create_index(
        "ix_passages_search_terms",
        "passages",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "postings",
        sa.Column("index_id", sa.BigInteger(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("weights", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["index_id"],
            ["source_indexes.id"],
            name=op.f("fk_postings_index_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("index_id", "term", name=op.f("pk_postings")),
    )
    op.create_table(
        "section_summaries",
        sa.Column("index_id", sa.BigInteger(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["index_id"],
            ["source_indexes.id"],
            name=op.f("fk_section_summaries_index_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("index_id", "request_digest", name=op.f("pk_section_summaries")),
    )


def downgrade() -> None:
    op.drop_table("section_summaries")
    op.drop_table("postings")
    op.drop_index(
        "ix_passages_search_terms",
        table_name="passages",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index(op.f("ix_passages_index_id_location"), table_name="passages")
    op.drop_table("passages")
    op.drop_index(op.f("ix_messages_user_id_created_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_user_id_conversation_id_position"), table_name="messages")
    op.drop_index(
        "ix_messages_streaming",
        table_name="messages",
        postgresql_where=sa.text("status = 'streaming'"),
    )
    op.drop_index(
        "ix_messages_search_terms",
        table_name="messages",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_transcripts_user_id_revision"), table_name="transcripts")
    op.drop_index(
        "ix_transcripts_search_terms",
        table_name="transcripts",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_table("transcripts")
    op.drop_index(op.f("ix_tombstones_user_id_revision"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_table("source_indexes")
    op.drop_table("reports")
    op.drop_table("quota_usage")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_photos_expires_at"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_narrations_created_at"), table_name="narrations")
    op.drop_table("narrations")
    op.drop_index(op.f("ix_media_items_user_id_revision"), table_name="media_items")
    op.drop_index(
        "ix_media_items_search_terms",
        table_name="media_items",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_table("media_items")
    op.drop_index(op.f("ix_jobs_user_id_revision"), table_name="jobs")
    op.drop_index(
        "ix_jobs_needs_release", table_name="jobs", postgresql_where=sa.text("needs_release")
    )
    op.drop_index(op.f("ix_jobs_finished_at"), table_name="jobs")
    op.drop_index(
        "ix_jobs_active", table_name="jobs", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_table("jobs")
    op.drop_index(op.f("ix_identities_user_id"), table_name="identities")
    op.drop_table("identities")
    op.drop_index(op.f("ix_documents_user_id_revision"), table_name="documents")
    op.drop_index(
        "ix_documents_search_terms",
        table_name="documents",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_table("documents")
    op.drop_index(op.f("ix_conversations_user_id_revision"), table_name="conversations")
    op.drop_index(
        "ix_conversations_search_terms",
        table_name="conversations",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_table("conversations")
    op.drop_index(op.f("ix_characters_user_id_revision"), table_name="characters")
    op.drop_table("characters")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("apple_refresh_tokens")
    op.drop_index(op.f("ix_users_deletion_requested_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("pending_purges")
