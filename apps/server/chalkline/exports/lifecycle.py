"""Creation, execution and deletion of exports."""

from datetime import timedelta
from tempfile import TemporaryFile
from typing import Any
from uuid import uuid4

from sqlalchemy import ColumnElement, select, update

from chalkline.accounts.models import TeacherModel
from chalkline.accounts.tokens import lock_teacher
from chalkline.database import db, get_utc_now
from chalkline.errors import UnavailableError
from chalkline.exports.archive import write_archive
from chalkline.exports.models import ExportModel, ExportStatus
from chalkline.jobs import JOB_EXPIRY, enqueue_job
from chalkline.services import get_object_store

RETENTION = timedelta(days=7)


def get_status(export: ExportModel) -> ExportStatus:
    """Return the status, counting an export that no worker finished in time as failed."""
    is_overdue = get_utc_now() - export.created_at > JOB_EXPIRY
    return "failed" if is_overdue and export.status != "done" else export.status


def find_latest_export(teacher_id: str) -> ExportModel | None:
    return db.session.scalar(
        select(ExportModel)
        .where(ExportModel.teacher_id == teacher_id)
        .where(ExportModel.created_at > get_utc_now() - RETENTION)
        .order_by(ExportModel.created_at.desc())
        .limit(1)
    )


def start_export(teacher_id: str) -> ExportModel:
    """Queue an export, or return the one that is already in progress."""
    get_object_store().check_connection()
    lock_teacher(teacher_id)
    latest_export = find_latest_export(teacher_id)
    if latest_export and get_status(latest_export) in ("queued", "running"):
        return latest_export
    export = ExportModel(id=str(uuid4()), teacher_id=teacher_id)
    db.session.add(export)
    db.session.commit()
    try:
        enqueue_job(run_export, export.id)
    except UnavailableError:
        db.session.delete(export)
        db.session.commit()
        raise
    return export


def update_export(export_id: str, **values: Any) -> bool:
    """Commit `values`, and return whether the export still exists."""
    result = db.session.connection().execute(
        update(ExportModel).filter_by(id=export_id).values(**values)
    )
    db.session.commit()
    return result.rowcount > 0


def run_export(export_id: str) -> None:
    export = db.session.get(ExportModel, export_id)
    if export is None:
        return
    object_key = export.object_key

    def report_progress(progress: float) -> None:
        update_export(export_id, status="running", progress=progress)

    try:
        with TemporaryFile() as archive_file:
            teacher = db.session.get_one(TeacherModel, export.teacher_id)
            write_archive(archive_file, teacher, report_progress)
            archive_file.seek(0)
            get_object_store().put_object(object_key, archive_file)
    except Exception:
        db.session.rollback()
        update_export(export_id, status="failed")
        raise
    if not update_export(export_id, status="done", progress=1.0):
        # The account was deleted while the archive was being written.
        get_object_store().delete_object(object_key)


def delete_exports(condition: ColumnElement[bool]) -> None:
    # The lock makes a running export wait before it records its file, and then delete that file.
    for export in db.session.scalars(select(ExportModel).where(condition).with_for_update()).all():
        get_object_store().delete_object(export.object_key)
        db.session.delete(export)
    db.session.flush()


def delete_teacher_exports(teacher_id: str) -> None:
    delete_exports(ExportModel.teacher_id == teacher_id)


def delete_expired_exports() -> None:
    delete_exports(ExportModel.created_at <= get_utc_now() - RETENTION)
    db.session.commit()
