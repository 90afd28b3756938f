"""The app's forms are tested against the same cases."""

import json
from operator import itemgetter
from pathlib import Path

import pytest

from tests.factories import build_asset, build_point, create_record

CASES = json.loads((Path(__file__).parent / "cases" / "validation.json").read_text("utf-8"))


def assert_expected_response(response, case):
    expected_status_code = 200 if case["invalidField"] is None else 422
    assert response.status_code == expected_status_code, response.text
    assert response.json().get("field") == case["invalidField"]


@pytest.mark.parametrize("case", CASES["asset"], ids=itemgetter("description"))
def test_create_node_validates_like_the_app(admin, site, case):
    response = admin.post("/nodes", json=build_asset(site, **case["values"]))

    assert_expected_response(response, case)


@pytest.mark.parametrize("case", CASES["point"], ids=itemgetter("description"))
def test_create_point_validates_like_the_app(admin, site, case):
    asset = create_record(admin, "/nodes", build_asset(site))

    response = admin.post("/points", json=build_point(asset, **case["values"]))

    assert_expected_response(response, case)
