from datetime import datetime
from typing import Literal

from sqlalchemy import Double, String
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.accounts.models import create_teacher_foreign_key
from chalkline.database import UTC_DATETIME, UUID_STRING, Base, get_utc_now

ExportStatus = Literal["queued", "running", "done", "failed"]


class ExportModel(Base):
    __tablename__ = "exports"

    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True)
    teacher_id: Mapped[str] = mapped_column(UUID_STRING, create_teacher_foreign_key(), index=True)
    status: Mapped[ExportStatus] = mapped_column(String(16), default="queued")
    progress: Mapped[float] = mapped_column(Double, default=0.0)
    created_at: Mapped[datetime] = mapped_column(UTC_DATETIME, default=get_utc_now)

    @property
    def object_key(self) -> str:
        return f"exports/{self.id}.zip"
