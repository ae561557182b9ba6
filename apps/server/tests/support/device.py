"""A signed-in device, which talks to the server through a Flask test client or an HttpClient."""

from dataclasses import dataclass, field
from uuid import uuid4

PASSWORD = "correct horse battery"


def build_item(table, row, op="upsert", **fields):
    return {"id": str(uuid4()), "table": table, "op": op, "row": row, **fields}


def build_sign_up(**fields):
    email = f"{uuid4().hex}@school.example"
    return {"email": email, "password": PASSWORD, "displayName": "Maryse Dupont", **fields}


def sign_up(client, **fields):
    response = client.post("/auth/signup", json=build_sign_up(**fields))
    assert response.status_code == 201, response.text
    return Device(client, **response.json)


@dataclass
class Device:
    client: object
    token: str
    teacher: dict
    device_id: str | None = field(default_factory=lambda: str(uuid4()))

    @property
    def credentials(self):
        return {"email": self.teacher["email"], "password": PASSWORD}

    def send(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.open(path, method=method, headers=headers, **options)

    def sign_in_new_device(self):
        return Device(self.client, **self.client.post("/auth/signin", json=self.credentials).json)

    def is_signed_in(self):
        return self.send("GET", "/sync/pull?limit=1").status_code == 200

    def send_push(self, items):
        return self.send("POST", "/sync/push", json={"deviceId": self.device_id, "items": items})

    def push(self, items):
        response = self.send_push(items)
        assert response.status_code == 200, response.text
        return response.json["results"]

    def upsert(self, table, row, base=None):
        fields = {"baseUpdatedAt": base["updatedAt"]} if base else {}
        return self.push([build_item(table, row, **fields)])[0]

    def delete(self, table, row, base=None):
        return self.upsert(table, {**row, "deleted": True}, base)

    def pull_page(self, **query):
        response = self.send("GET", "/sync/pull", query_string=query)
        assert response.status_code == 200, response.text
        return response.json

    def pull_changes(self, **query):
        page = self.pull_page(**query)
        if not page["hasMore"]:
            return page["changes"]
        return page["changes"] + self.pull_changes(**query | {"since": page["cursor"]})

    def pull_rows(self, table):
        return [change["row"] for change in self.pull_changes() if change["table"] == table]

    def pull_row(self, table, row):
        return next(stored for stored in self.pull_rows(table) if stored["id"] == row["id"])
