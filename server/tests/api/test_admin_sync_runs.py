from certradar.domain.enums import RunState, Source


def test_runs_are_listed_newest_first(admin_client, create_sync_run):
    create_sync_run(source=Source.KC)
    create_sync_run(source=Source.RRA)

    items = admin_client.get("/admin/sync-runs").json()["items"]

    assert [item["source"] for item in items] == ["RRA", "KC"]


def test_state_filter_lists_failed_runs_with_their_cause(admin_client, create_sync_run):
    create_sync_run(source=Source.KC, state=RunState.FAILED, error="KC timed out")
    create_sync_run(source=Source.KC, state=RunState.SUCCEEDED)

    items = admin_client.get("/admin/sync-runs", params={"state": "failed"}).json()["items"]

    assert [item["error"] for item in items] == ["KC timed out"]
