from concurrent.futures import ThreadPoolExecutor

from tests.factories import build_evidence
from trunnion.evidence.service import MAX_EVIDENCE_COUNT


def add_evidence(client, records, **overrides):
    body = build_evidence(records.action, records.reading, **overrides)
    return client.post(f"/actions/{records.action['id']}/evidence", json=body)


def test_concurrent_evidence_stops_at_the_limit(technician, records):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda _: add_evidence(technician, records), range(MAX_EVIDENCE_COUNT)
        )

    # The action already had one item.
    refusals = [response.json()["code"] for response in responses if response.is_error]
    assert refusals == ["evidence_limit"]


def test_photo_evidence_requires_media_key(technician, records):
    response = add_evidence(technician, records, kind="photo", readingId=None)

    assert response.json()["field"] == "mediaKey"
