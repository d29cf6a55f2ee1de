"""Drop the unique constraint that the primary key, a hash of the same columns, implies."""

from alembic import op

revision = "0003"
down_revision = "0002"

_CONSTRAINT_NAME = "uq_certifications_source_cert_number"


def upgrade() -> None:
    op.drop_constraint(op.f(_CONSTRAINT_NAME), "certifications")


def downgrade() -> None:
    op.create_unique_constraint(op.f(_CONSTRAINT_NAME), "certifications", ["source", "cert_number"])
