from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user
from octavo.sync.schemas import SyncQuery, SyncResponse
from octavo.sync.service import collect_changes

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.auth_required(auth)
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncResponse)
def get_changes(query: SyncQuery) -> SyncResponse:
    """Return what changed after `cursor`, always with the current user and quota."""
    return collect_changes(get_current_user(), query.cursor)
