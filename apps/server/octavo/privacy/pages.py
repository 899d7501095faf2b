"""The public legal pages, rendered from the operator's settings."""

from apiflask import APIBlueprint
from flask import Response, make_response, render_template

from octavo.services import get_settings

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'self'; img-src 'self'"
NAVIGATION_LABELS = {"/privacy": "Privacy", "/terms": "Terms", "/delete-account": "Delete account"}

blueprint = APIBlueprint(
    "pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets",
    enable_openapi=False,
)


def _render_page(template_name: str) -> Response:
    html = render_template(
        template_name, operator=get_settings().operator, navigation_labels=NAVIGATION_LABELS
    )
    response = make_response(html)
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


@blueprint.get("/privacy")
def show_privacy_policy() -> Response:
    return _render_page("privacy.html")


@blueprint.get("/terms")
def show_terms() -> Response:
    return _render_page("terms.html")


@blueprint.get("/delete-account")
def show_deletion_instructions() -> Response:
    return _render_page("delete_account.html")
