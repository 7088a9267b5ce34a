"""Make audit events append-only."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # A purge deletes the workspace row, which cascades here after that row is gone.
    op.execute("""
        CREATE FUNCTION reject_audit_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM workspaces WHERE id = OLD.workspace_id) THEN
                RETURN OLD;
            END IF;
            RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER reject_row_change BEFORE UPDATE OR DELETE ON audit_events
        FOR EACH ROW EXECUTE FUNCTION reject_audit_event_change()
    """)
    op.execute("""
        CREATE TRIGGER reject_truncate BEFORE TRUNCATE ON audit_events
        FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION reject_audit_event_change CASCADE")
