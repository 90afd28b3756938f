"""Generated requests. SCHEMATHESIS_EXAMPLES and SCHEMATHESIS_SEED widen or vary the run."""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from trunnion.app import create_app

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CONFIG = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})

schema = schemathesis.openapi.from_dict(create_app().openapi(), config=CONFIG)


@pytest.fixture(scope="module")
def app(settings):
    return create_app(settings)


@pytest.fixture
def known_ids(records, technician):
    """Ids by path parameter and body field. Random ids would end nearly every request with 404."""
    ids = {name: record.get("id") or record["key"] for name, record in vars(records).items()}
    return {
        **{f"{name}_id": record_id for name, record_id in ids.items()},
        **{f"{name}Id": ids[name] for name in ["site", "asset", "point", "route", "action"]},
        "node_id": ids["asset"],
        "user_id": str(technician.user.id),
        "key": ids["photo"],
    }


def replace_ids(values, known_ids):
    if isinstance(values, dict):
        values.update({name: known_ids[name] for name in values.keys() & known_ids.keys()})


@schema.parametrize()
@hypothesis.seed(int(os.environ.get("SCHEMATHESIS_SEED", "1")))
@hypothesis.settings(
    max_examples=int(os.environ.get("SCHEMATHESIS_EXAMPLES", "8")),
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_matches_schema(case, app, admin, known_ids):
    replace_ids(case.path_parameters, known_ids)
    replace_ids(case.body, known_ids)

    headers = {"Authorization": admin.headers["Authorization"]}
    case.call_and_validate(app=app, headers=headers, checks=CHECKS)
