"""Request and response bodies of the account calls."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from chalkline.wire import ResponseModel, Timestamp, Uuid, WireModel

ADDRESS_PART = r"[^@\s\x00-\x1f<>()\[\],;:\\\x22]+"

Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=rf"^{ADDRESS_PART}@{ADDRESS_PART}\.{ADDRESS_PART}$",
    ),
]
# Sign-in does not check the format: a malformed address is a wrong address.
EnteredEmail = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=254)
]
NewPassword = Annotated[str, Field(min_length=8, max_length=256)]
EnteredPassword = Annotated[str, Field(max_length=256)]


class Teacher(ResponseModel):
    id: Uuid
    email: str
    display_name: str
    created_at: Timestamp


class SignUpRequest(WireModel):
    email: Email
    password: NewPassword
    display_name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)
    ]


class Credentials(WireModel):
    email: EnteredEmail
    password: EnteredPassword


class AuthResponse(ResponseModel):
    token: str
    teacher: Teacher


Language = Literal["en", "fr"]


class PasswordChangeRequest(WireModel):
    current_password: EnteredPassword
    new_password: NewPassword


class PasswordResetRequest(WireModel):
    email: EnteredEmail
    language: Language = "en"


class PasswordResetConfirmation(WireModel):
    email: EnteredEmail
    code: str = Field(max_length=32, description="The 8 digits sent by e-mail.")
    new_password: NewPassword
