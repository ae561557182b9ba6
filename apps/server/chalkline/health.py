from typing import Literal

from flask import Response
from sqlalchemy import select

from chalkline.blueprints import create_public_blueprint
from chalkline.database import db
from chalkline.responses import create_json_response
from chalkline.wire import WireModel

blueprint = create_public_blueprint("health")


class HealthResponse(WireModel):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> Response:
    """Answer 200 when the database answers."""
    db.session.execute(select(1))
    return create_json_response(HealthResponse(status="ok"))
