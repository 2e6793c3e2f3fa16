"""Create the subscriptions."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.Text, primary_key=True),
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column(
            "profile_id", sa.Uuid, sa.ForeignKey("profiles.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("order_id", sa.Text, nullable=False),
        sa.Column("plan", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("current_period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_voided", sa.Boolean, nullable=False),
        sa.Column("replaced_id", sa.Text, index=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), index=True),
    )


def downgrade() -> None:
    op.drop_table("subscriptions")
