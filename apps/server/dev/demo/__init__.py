"""The demo teacher."""

from chalkline.accounts.passwords import find_teacher
from chalkline.accounts.registration import create_teacher
from chalkline.accounts.schemas import SignUpRequest
from chalkline.database import db

DEMO_EMAIL = "demo@chalkline.example"
DEMO_PASSWORD = "chalkline-demo"


def seed_demo_teacher() -> None:
    """Create the demo teacher, unless the account exists."""
    if find_teacher(DEMO_EMAIL):
        return
    sign_up = {"email": DEMO_EMAIL, "password": DEMO_PASSWORD, "displayName": "Demo Teacher"}
    create_teacher(SignUpRequest.model_validate(sign_up))
    db.session.commit()
