from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user
from octavo.search.schemas import SearchQuery, SearchResults
from octavo.search.service import search_content

blueprint = APIBlueprint("search", __name__)


@blueprint.get("/search")
@blueprint.auth_required(auth)
@blueprint.input(SearchQuery, location="query", arg_name="parameters")
@blueprint.output(SearchResults)
def search_account(parameters: SearchQuery) -> SearchResults:
    """Search chats, PDF pages, transcripts, prompts and lyrics, ignoring case and accents."""
    return SearchResults(items=search_content(get_current_user().id, parameters.query))
