from flask_jwt_extended import verify_jwt_in_request
from flask_openapi import APIBlueprint

from chalkline.errors import ErrorBody

BEARER_SCHEME = "bearer"


def create_blueprint(name: str, security: list[dict[str, list[str]]]) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_security=security,
        abp_responses={422: ErrorBody, "default": ErrorBody},
        operation_id_callback=lambda name, **_: name,
    )


def create_public_blueprint(name: str) -> APIBlueprint:
    return create_blueprint(name, security=[])


def create_authenticated_blueprint(name: str) -> APIBlueprint:
    """Create a blueprint whose routes check the access token before they read the body."""
    blueprint = create_blueprint(name, security=[{BEARER_SCHEME: []}])

    @blueprint.before_request
    def verify_access_token() -> None:
        verify_jwt_in_request()

    return blueprint
