"""Probes for the process manager and the load balancer."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from octavo.database import db
from octavo.schemas import ApiModel
from octavo.services import get_redis

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Report that the process is running."""
    return HealthResponse(status="ok")


@blueprint.get("/ready")
@blueprint.output(HealthResponse)
def get_readiness() -> HealthResponse:
    """Report that PostgreSQL and Redis answer, or 503."""
    db.session.execute(select(1))
    get_redis().ping()
    return HealthResponse(status="ok")
