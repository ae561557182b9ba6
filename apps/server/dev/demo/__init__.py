"""The demo teacher, with one term of lessons that ends yesterday."""

from datetime import date, datetime

from chalkline.accounts.passwords import find_teacher
from chalkline.accounts.registration import create_teacher
from chalkline.accounts.schemas import SignUpRequest
from chalkline.database import db
from chalkline.sync.push import apply_push
from dev.demo.term import build_term

DEMO_EMAIL = "demo@chalkline.example"
DEMO_PASSWORD = "chalkline-demo"


def seed_demo_teacher(today: date | None = None) -> None:
    """Create the demo teacher, unless the account exists. The rows go through a regular push."""
    if find_teacher(DEMO_EMAIL):
        return
    sign_up = {"email": DEMO_EMAIL, "password": DEMO_PASSWORD, "displayName": "Demo Teacher"}
    teacher = create_teacher(SignUpRequest.model_validate(sign_up))
    items = build_term(today or datetime.now().astimezone().date())
    for item, result in zip(items, apply_push(teacher.id, "demo", items).results, strict=True):
        if result["status"] != "applied":
            db.session.delete(teacher)
            db.session.commit()
            raise ValueError(f"demo row of table {item['table']} is invalid: {result['error']}")
