from functools import partial

from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError

from app.database import create_database_engine
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_folder, upload_file
from tests.support.responses import list_names, read_error


def terminate_connections(settings):
    """End every other connection to this test run's own database."""
    engine = create_database_engine(settings.database_url)
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND usename = current_user"
                " AND pid <> pg_backend_pid()"
            )
        )
    engine.dispose()


def test_lost_database_connection_fails_one_request(settings, client):
    client.get("/health")

    terminate_connections(settings)

    assert read_error(client.get("/health")) == (503, "service_unavailable")
    assert client.get("/health").status_code == 200


def test_failed_commit_is_not_answered_with_success(context, client):
    def fail_commit(_):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(context.engine, "commit", fail_commit)
    response = client.get("/health")
    event.remove(context.engine, "commit", fail_commit)

    assert read_error(response) == (503, "service_unavailable")


def test_200_concurrent_clients_all_succeed(owner):
    folders = [partial(create_folder, owner, f"{index}") for index in range(60)]
    files = [partial(upload_file, owner, f"{index}.txt") for index in range(60)]
    listings = [partial(list_names, owner, "/trash")] * 80

    run_concurrently(*folders, *files, *listings)

    assert len(list_names(owner)) == 120


def test_chunked_body_over_the_limit_is_refused(client):
    chunks = iter([b" " * 600_000, b" " * 600_000])

    assert read_error(client.post("/auth/codes", content=chunks)) == (413, "body_too_large")


def test_unknown_route_gets_a_coded_error(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")
