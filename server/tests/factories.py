"""Request bodies with valid defaults, and a site that holds one record of each entity."""

from types import SimpleNamespace
from uuid import uuid4

TIMESTAMP = "2026-03-01T08:00:00.000Z"
JPEG_CONTENT = b"\xff\xd8\xff\xe0 image data"


def create_id():
    return str(uuid4())


def build_site(**overrides):
    return {
        "id": create_id(),
        "name": "Mill",
        "diagnosticsEnabled": False,
        "alarmDefaults": [],
        "createdAt": TIMESTAMP,
    } | overrides


def build_asset(site, **overrides):
    return {
        "id": create_id(),
        "siteId": site["id"],
        "createdAt": TIMESTAMP,
        "kind": "asset",
        "name": "Pump",
        "assetType": "rotating",
        "criticality": 3,
        "rpm": 1480,
        **dict.fromkeys(["parentId", "tagCode", "bearing"]),
    } | overrides


def build_area(site, **overrides):
    area = build_asset(site, kind="area", name="Hall", assetType=None, criticality=None, rpm=None)
    return area | overrides


def build_point(asset, **overrides):
    return {
        "id": create_id(),
        "siteId": asset["siteId"],
        "createdAt": TIMESTAMP,
        "assetId": asset["id"],
        "name": "Motor DE H",
        "technique": "vibration",
        "axis": "H",
        "unit": "mm/s",
        "warn": 4.5,
        "alarm": 7.1,
        "adHoc": False,
        "sortIndex": 0,
        **dict.fromkeys(["lowWarn", "lowAlarm", "fmax", "lines", "rpm", "bearing"]),
        **dict.fromkeys(["locationNote", "baselineReadingId"]),
    } | overrides


def build_route(point, **overrides):
    return {
        "id": create_id(),
        "siteId": point["siteId"],
        "createdAt": TIMESTAMP,
        "name": "Weekly",
        "pointIds": [point["id"]],
        "intervalDays": 7,
    } | overrides


def build_route_run(route, **overrides):
    return {
        "id": create_id(),
        "siteId": route["siteId"],
        "routeId": route["id"],
        "startedAt": TIMESTAMP,
        "finishedAt": None,
        "pointIds": route["pointIds"],
        "skipped": [],
        "skipReasons": {},
    } | overrides


def build_reading(point, **overrides):
    return {
        "id": create_id(),
        "siteId": point["siteId"],
        "pointId": point["id"],
        "takenAt": TIMESTAMP,
        "technique": point["technique"],
        "overall": 2.5,
        "unit": point["unit"],
        "status": "ok",
        "offRoute": False,
        "fields": {},
        "qualityFlags": [],
        "findings": [],
        "skippedChecks": [],
        **dict.fromkeys(["routeRunId", "sensorId", "fmax", "lines", "sampleRate", "metrics"]),
        **dict.fromkeys(["waveformKey", "spectrumKey", "photoKey"]),
        **dict.fromkeys(["exclusionReason", "assessedAt"]),
    } | overrides


def build_finding(**overrides):
    return {
        "id": create_id(),
        "fault": "bearing",
        "stage": 3,
        "component": "outer",
        "confidence": 0.9,
        "code": "bearingStage3",
        "parameters": {"frequencyHz": 88.4},
        "peaks": [{"spectrum": "envelope", "frequencyHz": 88.4, "amplitude": 0.2}],
        "text": "Outer race defect.",
        "dismissedAt": None,
    } | overrides


def build_action(asset, **overrides):
    return {
        "id": create_id(),
        "siteId": asset["siteId"],
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        "assetId": asset["id"],
        "title": "Replace bearing",
        "description": "",
        "priority": "high",
        "status": "open",
        **dict.fromkeys(["pointId", "assigneeId", "dueDate", "closingNote", "closedAt"]),
    } | overrides


def build_evidence(action, reading, **overrides):
    return {
        "id": create_id(),
        "siteId": action["siteId"],
        "createdAt": TIMESTAMP,
        "actionId": action["id"],
        "kind": "reading",
        "readingId": reading["id"],
        "mediaKey": None,
        "caption": None,
    } | overrides


def create_record(client, path, body):
    response = client.post(path, json=body)
    assert response.status_code == 200, response.text
    return response.json()


def upload_media(client, site, content=JPEG_CONTENT, key=None):
    return client.post(
        "/media", data={"id": key or create_id(), "siteId": site["id"]}, files={"file": content}
    )


def create_site_records(client, site):
    area = create_record(client, "/nodes", build_area(site))
    asset = create_record(client, "/nodes", build_asset(site, parentId=area["id"]))
    point = create_record(client, "/points", build_point(asset))
    route = create_record(client, "/routes", build_route(point))
    reading = create_record(client, "/readings", build_reading(point))
    action = create_record(client, "/actions", build_action(asset))
    evidence_path = f"/actions/{action['id']}/evidence"
    return SimpleNamespace(
        site=site,
        area=area,
        asset=asset,
        point=point,
        route=route,
        route_run=create_record(client, "/route-runs", build_route_run(route)),
        reading=reading,
        action=action,
        evidence=create_record(client, evidence_path, build_evidence(action, reading)),
        photo=upload_media(client, site).json(),
    )
