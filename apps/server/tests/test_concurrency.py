from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.device import build_item, build_sign_up
from tests.support.rows import build_mas_payload, build_result, build_student, edit_row

DEVICE_COUNT = 4


def create_devices(app, phone):
    devices = [phone.sign_in_new_device() for _ in range(DEVICE_COUNT)]
    for device in devices:
        device.client = app.test_client()
    return devices


def run_at_once(action, arguments):
    barrier = Barrier(len(arguments))

    def run(argument):
        barrier.wait()
        return action(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(run, arguments))


def test_a_device_that_pulls_during_pushes_misses_no_change(app, phone, school_class):
    def push_students_and_edits(device):
        for _ in range(15):
            student = build_student(school_class)
            results = [build_item("result", build_result(student)) for _ in range(10)]
            device.push([build_item("student", student), *results])
            device.push([build_item("result", edit_row(item["row"], 11)) for item in results[:3]])

    replica, query = {}, {}

    def pull_page():
        page = phone.pull_page(limit=25, **query)
        replica.update({change["row"]["id"]: change for change in page["changes"]})
        query["since"] = page["cursor"]
        return page["hasMore"]

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        pushes = [
            executor.submit(push_students_and_edits, each) for each in create_devices(app, phone)
        ]
        while not all(push.done() for push in pushes):
            pull_page()
    for push in pushes:
        push.result()
    while pull_page():
        pass

    assert len(replica) == 1 + DEVICE_COUNT * 15 * 11
    assert replica == {change["row"]["id"]: change for change in phone.pull_changes()}


def test_simultaneous_edits_of_one_result_are_all_kept(app, phone, student):
    original = build_result(student)
    phone.upsert("result", original)

    def edit_result(indexed_device):
        index, device = indexed_device
        edited = edit_row(original, 20 + index, payload=build_mas_payload(index))
        device.upsert("result", edited, base=original)

    run_at_once(edit_result, list(enumerate(create_devices(app, phone))))
    stored_values = sorted(row["payload"]["masKmh"] for row in phone.pull_rows("result"))
    assert stored_values == list(range(DEVICE_COUNT))


def test_no_row_outlives_a_simultaneous_deletion_of_its_class(app, phone, school_class, student):
    deleting_device, *other_devices = create_devices(app, phone)

    def push_changes(device):
        if device is deleting_device:
            device.delete("class", school_class)
        else:
            device.push([build_item("result", build_result(student)) for _ in range(50)])

    run_at_once(push_changes, [*other_devices, deleting_device])
    assert {change["row"]["deleted"] for change in phone.pull_changes()} == {True}


def test_simultaneous_sign_ups_create_one_account(app):
    def send_sign_up(body):
        return app.test_client().post("/auth/signup", json=body).status_code

    assert sorted(run_at_once(send_sign_up, [build_sign_up()] * 4)) == [201, 409, 409, 409]
