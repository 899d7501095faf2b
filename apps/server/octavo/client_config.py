"""The operator's configuration that the app displays."""

from apiflask import APIBlueprint

from octavo.quota.limits import FREE_LIMITS, PRO_LIMITS
from octavo.quota.models import QuotaType
from octavo.schemas import ApiModel
from octavo.services import get_settings

blueprint = APIBlueprint("config", __name__)


class PlanLimit(ApiModel):
    quota_type: QuotaType
    free: int
    pro: int


class ClientConfig(ApiModel):
    ai_recipients: list[str]
    daily_limits: list[PlanLimit]


@blueprint.get("/config")
@blueprint.output(ClientConfig)
def get_config() -> ClientConfig:
    """Return the companies that receive AI requests, and both plans' daily limits."""
    return ClientConfig(
        ai_recipients=get_settings().operator.ai_recipients,
        daily_limits=[
            PlanLimit(
                quota_type=quota_type, free=FREE_LIMITS[quota_type], pro=PRO_LIMITS[quota_type]
            )
            for quota_type in QuotaType
        ],
    )
