from flask import Response

from chalkline.accounts.models import TeacherModel
from chalkline.accounts.password_reset import send_reset_code, verify_reset_code
from chalkline.accounts.passwords import (
    InvalidCredentialsError,
    authenticate_teacher,
    find_teacher,
    replace_password,
)
from chalkline.accounts.registration import create_teacher
from chalkline.accounts.schemas import (
    AuthResponse,
    Credentials,
    PasswordChangeRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignUpRequest,
    Teacher,
)
from chalkline.accounts.tokens import (
    get_current_teacher,
    get_current_token,
    issue_token,
    revoke_token,
)
from chalkline.blueprints import create_authenticated_blueprint, create_public_blueprint
from chalkline.database import db
from chalkline.errors import ErrorBody
from chalkline.exports.lifecycle import delete_teacher_exports
from chalkline.jobs import enqueue_job
from chalkline.responses import create_empty_response, create_json_response
from chalkline.services import get_mailer
from chalkline.wire import format_timestamp

public_blueprint = create_public_blueprint("auth")
blueprint = create_authenticated_blueprint("account")


def complete_sign_in(teacher: TeacherModel, status: int = 200) -> Response:
    """Issue a token and commit the transaction."""
    token = issue_token(teacher.id)
    db.session.commit()
    profile = Teacher(
        id=teacher.id,
        email=teacher.email,
        display_name=teacher.display_name,
        created_at=format_timestamp(teacher.created_at),
    )
    return create_json_response(AuthResponse(token=token, teacher=profile), status)


@public_blueprint.post("/auth/signup", responses={201: AuthResponse, 409: ErrorBody})
def sign_up(body: SignUpRequest) -> Response:
    """Create an account and sign in."""
    return complete_sign_in(create_teacher(body), 201)


@public_blueprint.post("/auth/signin", responses={200: AuthResponse, 401: ErrorBody})
def sign_in(body: Credentials) -> Response:
    """Sign in."""
    return complete_sign_in(authenticate_teacher(body.email, body.password))


@public_blueprint.post("/auth/password-reset", responses={202: None, 503: ErrorBody})
def request_password_reset(body: PasswordResetRequest) -> Response:
    """Mail a reset code. An unknown address gets the same answer."""
    get_mailer().check_connection()
    teacher = find_teacher(body.email)
    enqueue_job(send_reset_code, teacher.id if teacher else None, body.language)
    return create_empty_response(202)


@public_blueprint.post(
    "/auth/password-reset/confirm", responses={200: AuthResponse, 400: ErrorBody}
)
def confirm_password_reset(body: PasswordResetConfirmation) -> Response:
    """Set a new password with a reset code, sign out every device and sign in."""
    teacher = verify_reset_code(body.email, body.code)
    replace_password(teacher, body.new_password)
    return complete_sign_in(teacher)


@blueprint.post("/auth/signout", responses={204: None, 401: ErrorBody})
def sign_out() -> Response:
    """Revoke the token of this call. A body is ignored."""
    revoke_token(get_current_token().id)
    db.session.commit()
    return create_empty_response()


@blueprint.post("/account/password", responses={204: None, 401: ErrorBody})
def change_password(body: PasswordChangeRequest) -> Response:
    """Change the password and sign out the other devices."""
    teacher = authenticate_teacher(get_current_teacher().email, body.current_password)
    replace_password(teacher, body.new_password, except_token_id=get_current_token().id)
    db.session.commit()
    return create_empty_response()


@blueprint.delete("/account", responses={204: None, 401: ErrorBody, 503: ErrorBody})
def delete_account(body: Credentials) -> Response:
    """Delete the account with all its rows and stored files."""
    if body.email != get_current_teacher().email:
        raise InvalidCredentialsError
    teacher = authenticate_teacher(body.email, body.password)
    delete_teacher_exports(teacher.id)
    db.session.delete(teacher)
    db.session.commit()
    return create_empty_response()
