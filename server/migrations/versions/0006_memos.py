"""Create the table of voice memos."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "memos",
        sa.Column(
            "profile_id",
            sa.Uuid,
            sa.ForeignKey("profiles.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("change_version", sa.BigInteger, nullable=False),
        sa.Column("script_id", sa.Uuid, nullable=False, index=True),
        sa.Column("duration_sec", sa.Integer, nullable=False),
        sa.Column("language", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False, index=True),
        sa.Column("transcript", sa.Text),
        sa.Column("error", sa.Text),
        sa.Column("retry_count", sa.Integer, nullable=False),
        sa.Column("run_count", sa.Integer, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "memos", ["profile_id", "change_version"])


def downgrade() -> None:
    op.drop_table("memos")
