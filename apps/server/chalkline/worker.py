"""The production Celery application: `celery --app chalkline.worker worker`."""

from chalkline.production import create_api_app

celery = create_api_app().extensions["celery"]
