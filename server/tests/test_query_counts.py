from contextlib import contextmanager
from uuid import UUID

import pytest
from sqlalchemy import Engine, event

from tests.factories import build_finding, build_reading, create_record, create_site_records


@contextmanager
def record_statements():
    statements = []

    def append_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", append_statement)


@pytest.mark.parametrize(
    "path_template",
    [
        "/account",
        "/users",
        "/sites/{site_id}/tree",
        "/sites/{site_id}/changes?since={sync_cursor}",
        "/sites/{site_id}/history",
        "/sites/{site_id}/history?cursor=0.{nil_id}.{nil_id}",
        "/points/{point_id}/readings",
    ],
)
def test_query_count_does_not_grow_with_rows(admin, site, records, create_client, path_template):
    sync_cursor = admin.get(f"/sites/{site['id']}/tree").json()["syncCursor"]
    path = path_template.format(
        site_id=site["id"],
        point_id=records.point["id"],
        sync_cursor=sync_cursor,
        nil_id=UUID(int=0),
    )

    def add_rows_and_count_queries(repeat_count):
        for _ in range(repeat_count):
            create_client("technician", [site["id"]])
            create_site_records(admin, site)
            create_record(
                admin, "/readings", build_reading(records.point, findings=[build_finding()])
            )
        with record_statements() as statements:
            admin.get(path).raise_for_status()
        return len(statements)

    assert add_rows_and_count_queries(1) == add_rows_and_count_queries(3)
