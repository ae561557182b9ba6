"""Create the initial schema."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None

UUID = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
DATETIME = mysql.DATETIME(fsp=6)
KEYWORD = sa.String(32)
LABEL = sa.String(200)
NOTE = sa.String(2000)
JSON_TEXT = mysql.MEDIUMTEXT()


def create_table(name: str, *elements: Any) -> None:
    op.create_table(name, *elements, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")


def create_teacher_column(**options: Any) -> sa.Column[str]:
    foreign_key = sa.ForeignKey("teachers.id", ondelete="CASCADE")
    return sa.Column("teacher_id", UUID, foreign_key, nullable=False, **options)


def create_synced_table(
    name: str, *columns: sa.Column[Any], parent_index: list[str] | None = None
) -> None:
    create_table(
        name,
        create_teacher_column(primary_key=True),
        sa.Column("id", UUID, primary_key=True),
        sa.Column("updated_at", DATETIME, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.Column("device_id", sa.String(64)),
        sa.Column("changed_at", sa.BigInteger, nullable=False),
        *columns,
    )
    op.create_index("ix_changed_at", name, ["teacher_id", "changed_at"])
    if parent_index:
        op.create_index("ix_parent", name, ["teacher_id", *parent_index])


def create_account_tables() -> None:
    create_table(
        "teachers",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("email", sa.String(508), nullable=False, unique=True),
        sa.Column("display_name", sa.String(100), nullable=False),
        sa.Column("password_hash", sa.String(60), nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("last_changed_at", sa.BigInteger, nullable=False),
    )
    create_table(
        "access_tokens",
        sa.Column("id", UUID, primary_key=True),
        create_teacher_column(index=True),
        sa.Column("last_used_at", DATETIME, nullable=False),
    )
    create_table(
        "reset_codes",
        create_teacher_column(primary_key=True),
        sa.Column("code_digest", sa.String(64), nullable=False),
        sa.Column("expires_at", DATETIME, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
    )
    create_table(
        "exports",
        sa.Column("id", UUID, primary_key=True),
        create_teacher_column(index=True),
        sa.Column("status", sa.String(16), nullable=False),
        sa.Column("progress", sa.Double, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
    )


def upgrade() -> None:
    create_account_tables()
    create_synced_table(
        "classes",
        sa.Column("name", LABEL, nullable=False),
        sa.Column("level", LABEL, nullable=False),
        sa.Column("school_year", LABEL, nullable=False),
        sa.Column("archived_at", DATETIME),
    )
    create_synced_table(
        "students",
        sa.Column("class_id", UUID, nullable=False),
        sa.Column("first_name", LABEL, nullable=False),
        sa.Column("last_initial", KEYWORD, nullable=False),
        sa.Column("sex", KEYWORD),
        sa.Column("birth_year", sa.Integer),
        sa.Column("ability", sa.Integer, nullable=False),
        sa.Column("latest_mas", sa.Double),
        sa.Column("excluded_teammate_ids", JSON_TEXT, nullable=False),
        parent_index=["class_id"],
    )
    create_synced_table(
        "exemptions",
        sa.Column("student_id", UUID, nullable=False),
        sa.Column("from_date", sa.Date, nullable=False),
        sa.Column("to_date", sa.Date, nullable=False),
        sa.Column("reason", NOTE),
        sa.Column("kind", KEYWORD),
        parent_index=["student_id"],
    )
    create_synced_table(
        "sessions",
        sa.Column("class_id", UUID, nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("activity", LABEL, nullable=False),
        sa.Column("started_at", DATETIME, nullable=False),
        sa.Column("ended_at", DATETIME),
        parent_index=["class_id"],
    )
    create_synced_table(
        "results",
        sa.Column("student_id", UUID, nullable=False),
        sa.Column("session_id", UUID),
        sa.Column("tool_instance_id", UUID),
        sa.Column("original_result_id", UUID),
        sa.Column("tool", KEYWORD, nullable=False),
        sa.Column("payload", JSON_TEXT, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        parent_index=["student_id", "tool", "deleted", "original_result_id", "created_at"],
    )
    create_synced_table(
        "swim_steps",
        sa.Column("student_id", UUID, nullable=False),
        sa.Column("step_no", sa.Integer, nullable=False),
        sa.Column("validated_at", sa.Date),
        parent_index=["student_id"],
    )
    create_synced_table(
        "tool_instances",
        sa.Column("session_id", UUID, nullable=False),
        sa.Column("tool", KEYWORD, nullable=False),
        sa.Column("settings", JSON_TEXT, nullable=False),
        sa.Column("timer_state", JSON_TEXT, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        parent_index=["session_id"],
    )
    create_synced_table(
        "observation_grids",
        sa.Column("session_id", UUID, nullable=False),
        sa.Column("tool_instance_id", UUID),
        sa.Column("mode", KEYWORD, nullable=False),
        sa.Column("criteria", JSON_TEXT, nullable=False),
        sa.Column("cells", JSON_TEXT, nullable=False),
        parent_index=["session_id"],
    )
    create_synced_table(
        "teams",
        sa.Column("session_id", UUID, nullable=False),
        sa.Column("tool_instance_id", UUID),
        sa.Column("name", LABEL, nullable=False),
        sa.Column("student_ids", JSON_TEXT, nullable=False),
        sa.Column("color", LABEL),
        parent_index=["session_id"],
    )
    create_synced_table(
        "tournaments",
        sa.Column("session_id", UUID, nullable=False),
        sa.Column("tool_instance_id", UUID),
        sa.Column("format", KEYWORD, nullable=False),
        sa.Column("team_ids", JSON_TEXT, nullable=False),
        parent_index=["session_id"],
    )
    create_synced_table(
        "matches",
        sa.Column("tournament_id", UUID, nullable=False),
        sa.Column("home_team_id", UUID, nullable=False),
        sa.Column("away_team_id", UUID, nullable=False),
        sa.Column("home_score", sa.Integer),
        sa.Column("away_score", sa.Integer),
        sa.Column("round", sa.Integer, nullable=False),
        sa.Column("status", KEYWORD, nullable=False),
        sa.Column("court_number", sa.Integer),
        sa.Column("slot_number", sa.Integer),
        parent_index=["tournament_id"],
    )
    create_synced_table(
        "orienteering_controls",
        sa.Column("session_id", UUID, nullable=False),
        sa.Column("tool_instance_id", UUID),
        sa.Column("code", LABEL, nullable=False),
        sa.Column("order", sa.Integer),
        sa.Column("points", sa.Integer, nullable=False),
        parent_index=["session_id"],
    )
    create_synced_table(
        "punches",
        sa.Column("control_id", UUID, nullable=False),
        sa.Column("student_id", UUID, nullable=False),
        sa.Column("team_id", UUID),
        sa.Column("at", DATETIME, nullable=False),
        parent_index=["control_id"],
    )
    create_synced_table(
        "timer_presets",
        sa.Column("work_s", sa.Integer, nullable=False),
        sa.Column("rest_s", sa.Integer, nullable=False),
        sa.Column("rounds", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    raise RuntimeError("The initial schema has no downgrade: drop the database instead.")
