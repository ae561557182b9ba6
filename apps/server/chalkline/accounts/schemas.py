"""Request and response bodies of the account calls."""

from typing import Annotated

from pydantic import Field, StringConstraints

from chalkline.wire import Timestamp, Uuid, WireModel

Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[^@\s\x00-\x1f<>(),;:\\\x22]+@[^@\s\x00-\x1f<>(),;:\\\x22]+\.[^@\s\x00-\x1f<>(),;:\\\x22]+$",
    ),
]
# Sign-in does not check the format: a malformed address is a wrong address.
EnteredEmail = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=254)
]
NewPassword = Annotated[str, Field(min_length=8, max_length=256)]
EnteredPassword = Annotated[str, Field(max_length=256)]


class Teacher(WireModel):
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


class AuthResponse(WireModel):
    token: str
    teacher: Teacher
