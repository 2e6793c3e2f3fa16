"""Create the profiles, their device sessions and magic links."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("is_email_verified", sa.Boolean, nullable=False),
        sa.Column("password_hash", sa.Text),
        sa.Column("pro_until", sa.DateTime(timezone=True)),
        sa.Column("welcome_credits", sa.Integer, nullable=False),
        sa.Column("ai_used_today", sa.Integer, nullable=False),
        sa.Column("ai_usage_date", sa.Date, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("welcome_credits >= 0", name="welcome_credits"),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "profile_id",
            sa.Uuid,
            sa.ForeignKey("profiles.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("sign_in_method", sa.Text, nullable=False),
        sa.Column("refresh_token_id", sa.Uuid, nullable=False),
        sa.Column("previous_refresh_token_id", sa.Uuid),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "magic_links",
        sa.Column("token_hash", sa.Text, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_used", sa.Boolean, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("magic_links")
    op.drop_table("device_sessions")
    op.drop_table("profiles")
