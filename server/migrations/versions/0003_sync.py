"""Create the sync tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "change_feeds",
        sa.Column(
            "profile_id",
            sa.Uuid,
            sa.ForeignKey("profiles.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.Column("epoch", sa.Uuid, nullable=False),
    )
    op.create_table(
        "scripts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "profile_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("change_version", sa.BigInteger, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("first_version", sa.Integer, nullable=False),
        sa.Column("first_change_version", sa.BigInteger, nullable=False),
        sa.Column("checksum", sa.BigInteger, nullable=False),
        sa.Column("length", sa.Integer, nullable=False),
        sa.Column("checkpoint_version", sa.Integer, nullable=False),
        sa.Column("checkpoint_text", sa.Text, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), index=True),
        sa.Column("is_purged", sa.Boolean, nullable=False),
    )
    op.create_index(None, "scripts", ["profile_id", "change_version"])
    # Every push reads the checkpoint, so it is stored without compression.
    op.execute("ALTER TABLE scripts ALTER COLUMN checkpoint_text SET STORAGE EXTERNAL")
    op.create_table(
        "script_revisions",
        sa.Column(
            "script_id", sa.Uuid, sa.ForeignKey("scripts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("version", sa.Integer, primary_key=True),
        sa.Column("change_version", sa.BigInteger, nullable=False),
        sa.Column("checksum", sa.BigInteger, nullable=False),
        sa.Column("inserted_length", sa.Integer, nullable=False),
        sa.Column("patch", JSONB, nullable=False),
        sa.Column("inverse_patch", JSONB, nullable=False),
    )
    op.create_table(
        "script_operations",
        sa.Column(
            "script_id", sa.Uuid, sa.ForeignKey("scripts.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("is_conflict", sa.Boolean, nullable=False),
        sa.Column("response", JSONB, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("script_operations")
    op.drop_table("script_revisions")
    op.drop_table("scripts")
    op.drop_table("change_feeds")
