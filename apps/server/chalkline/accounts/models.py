from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.database import UTC_DATETIME, UUID_STRING, Base, get_utc_now


def create_teacher_foreign_key() -> ForeignKey:
    """Deleting a teacher deletes every row that has this key."""
    return ForeignKey("teachers.id", ondelete="CASCADE")


class TeacherModel(Base):
    __tablename__ = "teachers"

    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True)
    # Twice the wire limit, because lower-casing can turn one character into two.
    email: Mapped[str] = mapped_column(String(508), unique=True)
    display_name: Mapped[str] = mapped_column(String(100))
    password_hash: Mapped[str] = mapped_column(String(60))
    created_at: Mapped[datetime] = mapped_column(UTC_DATETIME, default=get_utc_now)
    # The greatest `changed_at` among the teacher's synced rows.
    last_changed_at: Mapped[int] = mapped_column(BigInteger, default=0)


class AccessTokenModel(Base):
    """One sign-in. `id` is the `jti` claim of the token, which is valid while this row exists."""

    __tablename__ = "access_tokens"

    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True)
    teacher_id: Mapped[str] = mapped_column(UUID_STRING, create_teacher_foreign_key(), index=True)
    last_used_at: Mapped[datetime] = mapped_column(UTC_DATETIME, default=get_utc_now)
    teacher: Mapped[TeacherModel] = relationship(lazy="joined", innerjoin=True)


class ResetCodeModel(Base):
    __tablename__ = "reset_codes"

    teacher_id: Mapped[str] = mapped_column(
        UUID_STRING, create_teacher_foreign_key(), primary_key=True
    )
    code_digest: Mapped[str] = mapped_column(String(64))
    expires_at: Mapped[datetime] = mapped_column(UTC_DATETIME)
    attempt_count: Mapped[int]
