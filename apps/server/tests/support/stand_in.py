"""A client for the control routes of the stand-in server."""

import requests
from pydantic.alias_generators import to_camel


class StandInClient:
    def __init__(self, url):
        self.url = url
        self._session = requests.Session()

    def _request(self, method, path, **options):
        response = self._session.request(method, f"{self.url}{path}", timeout=10, **options)
        response.raise_for_status()
        return response

    def configure_faults(self, **options):
        """Replace the fault configuration: `configure_faults(failure_mode="error")`."""
        self._request("PUT", "/fault-config", json={to_camel(k): v for k, v in options.items()})

    def list_requests(self, path=""):
        """Return the AI requests of this test whose path contains `path`, newest first."""
        return [item for item in self._request("GET", "/requests").json() if path in item["path"]]

    def count_open_requests(self):
        return self._request("GET", "/status").json()["openRequestCount"]

    def list_mail(self, recipient):
        return self._request("GET", "/mail", params={"recipient": recipient}).json()

    def reset(self):
        self.configure_faults()
        self._request("DELETE", "/requests")
