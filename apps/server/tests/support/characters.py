from uuid import uuid4


def post_character(account, **fields):
    return account.client.post("/characters", json={"id": str(uuid4()), "name": "Fern", **fields})


def create_character(account, **fields):
    response = post_character(account, **fields)
    assert response.status_code == 201, response.text
    return response.json
