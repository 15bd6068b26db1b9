async def test_static_file_is_revalidated_on_each_use(client):
    response = await client.get("/static/garita.css")

    assert (response.status_code, response.headers["cache-control"]) == (200, "no-cache")
