"""Every operation of the API, with a valid request and the callers that may send it."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.accounts import build_invitation
from tests.factories import (
    JPEG_CONTENT,
    TIMESTAMP,
    build_action,
    build_asset,
    build_evidence,
    build_point,
    build_reading,
    build_route,
    build_route_run,
    build_site,
    create_id,
)
from tests.transfer.support import PERIOD_REQUEST, SAMPLE_TEXT, build_export

# `other_site` is an admin of another site.
CALLERS = ["anonymous", "other_site", "technician", "analyst", "admin"]

OK = "2xx"
EVERYONE = [OK, OK, OK, OK, OK]
NEEDS_CREDENTIALS = [401, 401, 401, 401, 401]
ANY_USER = [401, OK, OK, OK, OK]
ANY_ADMIN = [401, OK, 403, 403, OK]
MEMBER = [401, 404, OK, OK, OK]
ANALYST = [401, 404, 403, OK, OK]
ADMIN = [401, 404, 403, 403, OK]
JOB_OWNER = [401, 404, 404, 404, OK]


@dataclass
class Operation:
    """`path` is formatted with the site's records, and the builders are called with them."""

    expected_statuses: list
    method: str
    path: str
    build_body: Callable | None = None
    build_upload: Callable | None = None

    def send_request(self, client, records, **body_overrides):
        arguments = self.build_upload(records) if self.build_upload else {}
        if self.build_body:
            arguments["json"] = self.build_body(records) | body_overrides
        return client.request(self.method, self.path.format_map(vars(records)), **arguments)


def build_constant(**fields):
    return lambda records: fields


def build_media_upload(records):
    fields = {"id": create_id(), "siteId": records.site["id"]}
    return {"data": fields, "files": {"file": JPEG_CONTENT}}


RENAME = build_constant(name="Renamed")
EVIDENCE_PATH = "/actions/{action[id]}/evidence"

OPERATIONS = {
    "check_health": Operation(EVERYONE, "GET", "/health"),
    # An access token does not replace the credentials in these bodies.
    "sign_in": Operation(
        NEEDS_CREDENTIALS, "POST", "/auth/login", build_constant(email="a@example.com", password="")
    ),
    "refresh_access_token": Operation(
        NEEDS_CREDENTIALS, "POST", "/auth/refresh", build_constant(refreshToken="unknown")
    ),
    "verify_magic_code": Operation(
        NEEDS_CREDENTIALS, "POST", "/auth/magic/verify", build_constant(code="unknown")
    ),
    "sign_out": Operation(EVERYONE, "POST", "/auth/logout", build_constant(refreshToken="unknown")),
    "request_magic_link": Operation(
        EVERYONE, "POST", "/auth/magic", build_constant(email="a@example.com")
    ),
    "open_magic_link": Operation(EVERYONE, "GET", "/auth/magic/open"),
    "get_password_state": Operation(ANY_USER, "GET", "/auth/password"),
    "change_password": Operation(
        ANY_USER,
        "PUT",
        "/auth/password",
        build_constant(currentPassword=None, newPassword="bearing grease gun"),
    ),
    "get_account": Operation(ANY_USER, "GET", "/account"),
    "list_users": Operation(ANY_ADMIN, "GET", "/users"),
    "invite_user": Operation(ADMIN, "POST", "/invitations", lambda r: build_invitation(r.site)),
    "resend_invitation": Operation(
        ADMIN, "POST", "/users/{invitee[id]}/invitation", build_constant(language="en")
    ),
    "update_user": Operation(ADMIN, "PATCH", "/users/{invitee[id]}", build_constant(role="admin")),
    "create_site": Operation(ANY_ADMIN, "POST", "/sites", lambda r: build_site()),
    "update_site": Operation(
        ANALYST, "PATCH", "/sites/{site[id]}", build_constant(diagnosticsEnabled=True)
    ),
    "get_tree": Operation(MEMBER, "GET", "/sites/{site[id]}/tree"),
    "get_changes": Operation(MEMBER, "GET", "/sites/{site[id]}/changes?since={sync_cursor}"),
    "get_history": Operation(MEMBER, "GET", "/sites/{site[id]}/history"),
    "upload_media": Operation(MEMBER, "POST", "/media", build_upload=build_media_upload),
    "download_media": Operation(MEMBER, "GET", "/media/{photo[key]}"),
    "create_node": Operation(ADMIN, "POST", "/nodes", lambda r: build_asset(r.site)),
    "update_node": Operation(ADMIN, "PATCH", "/nodes/{asset[id]}", RENAME),
    "delete_node": Operation(ADMIN, "DELETE", "/nodes/{asset[id]}"),
    "create_point": Operation(ADMIN, "POST", "/points", lambda r: build_point(r.asset)),
    "update_point": Operation(ANALYST, "PATCH", "/points/{point[id]}", build_constant(warn=3)),
    "delete_point": Operation(ADMIN, "DELETE", "/points/{point[id]}"),
    "list_point_readings": Operation(MEMBER, "GET", "/points/{point[id]}/readings"),
    "create_reading": Operation(MEMBER, "POST", "/readings", lambda r: build_reading(r.point)),
    "get_reading": Operation(MEMBER, "GET", "/readings/{reading[id]}"),
    # The admin is the author of the site's records.
    "update_reading": Operation(
        ANALYST, "PATCH", "/readings/{reading[id]}", build_constant(exclusionReason="bad_data")
    ),
    "delete_reading": Operation(ADMIN, "DELETE", "/readings/{reading[id]}"),
    "create_route": Operation(ADMIN, "POST", "/routes", lambda r: build_route(r.point)),
    "update_route": Operation(ADMIN, "PATCH", "/routes/{route[id]}", RENAME),
    "delete_route": Operation(ADMIN, "DELETE", "/routes/{route[id]}"),
    "create_route_run": Operation(
        MEMBER, "POST", "/route-runs", lambda r: build_route_run(r.route)
    ),
    "update_route_run": Operation(
        ADMIN, "PATCH", "/route-runs/{route_run[id]}", build_constant(finishedAt=TIMESTAMP)
    ),
    "delete_route_run": Operation(ADMIN, "DELETE", "/route-runs/{route_run[id]}"),
    "create_action": Operation(MEMBER, "POST", "/actions", lambda r: build_action(r.asset)),
    "update_action": Operation(
        MEMBER, "PATCH", "/actions/{action[id]}", build_constant(title="New", updatedAt=TIMESTAMP)
    ),
    "delete_action": Operation(ADMIN, "DELETE", "/actions/{action[id]}"),
    "create_evidence": Operation(
        MEMBER, "POST", EVIDENCE_PATH, lambda r: build_evidence(r.action, r.reading)
    ),
    "update_evidence": Operation(
        MEMBER, "PATCH", EVIDENCE_PATH + "/{evidence[id]}", build_constant(caption="Seal")
    ),
    "delete_evidence": Operation(MEMBER, "DELETE", EVIDENCE_PATH + "/{evidence[id]}"),
    "download_register_template": Operation(ANY_USER, "GET", "/register-template"),
    "start_import_preview": Operation(
        ADMIN,
        "POST",
        "/sites/{site[id]}/imports",
        build_upload=build_constant(files={"file": SAMPLE_TEXT.encode()}),
    ),
    "start_export": Operation(
        MEMBER, "POST", "/sites/{site[id]}/exports", lambda r: build_export("readings")
    ),
    "start_report": Operation(
        MEMBER, "POST", "/sites/{site[id]}/reports", lambda r: PERIOD_REQUEST
    ),
    "confirm_import": Operation(JOB_OWNER, "POST", "/jobs/{preview_job[id]}/confirm"),
    "get_job": Operation(JOB_OWNER, "GET", "/jobs/{export_job[id]}"),
    "download_job_file": Operation(JOB_OWNER, "GET", "/jobs/{export_job[id]}/file"),
}
