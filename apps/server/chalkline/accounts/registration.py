from uuid import uuid4

from sqlalchemy.exc import IntegrityError

from chalkline.accounts.models import TeacherModel
from chalkline.accounts.passwords import hash_password
from chalkline.accounts.schemas import SignUpRequest
from chalkline.database import db
from chalkline.errors import ApiError


def create_teacher(request: SignUpRequest) -> TeacherModel:
    teacher = TeacherModel(
        id=str(uuid4()),
        email=request.email,
        display_name=request.display_name,
        password_hash=hash_password(request.password),
    )
    db.session.add(teacher)
    try:
        db.session.flush()
    except IntegrityError:
        raise ApiError(409, "email_taken", "This e-mail address already has an account.") from None
    return teacher
