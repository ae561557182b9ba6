"""Pushes go to an API application, and sockets to a separate production socket process."""

import pytest
import socketio

from chalkline.app import create_app
from chalkline.services import Services
from tests.support.device import PASSWORD, sign_up
from tests.support.network import wait_until
from tests.support.processes import Gunicorn
from tests.support.rows import build_class


@pytest.fixture(scope="module")
def settings(build_settings):
    return build_settings()


@pytest.fixture(scope="module")
def app(settings):
    return create_app(settings, Services())


@pytest.fixture(scope="module")
def socket_url(settings):
    with Gunicorn(settings, "--worker-class=gevent", factory="create_socket_app") as server:
        server.client.open("/health", "GET")
        yield server.url


@pytest.fixture
def connect_socket(socket_url):
    sockets = []

    def connect(token):
        socket = socketio.Client(reconnection=False, handle_sigint=False)
        socket.events = []
        socket.on("changed", lambda *arguments: socket.events.append(arguments))
        socket.connect(socket_url, auth={"token": token}, transports=["websocket"], wait_timeout=10)
        sockets.append(socket)
        return socket

    yield connect
    for socket in sockets:
        socket.disconnect()


def push_until_received(device, socket):
    """The first socket of a process may connect before the process has subscribed to Redis."""
    wait_until(lambda: device.upsert("class", build_class()) and socket.events)


def test_a_push_notifies_the_other_device_with_no_data(connect_socket, phone, tablet):
    socket = connect_socket(tablet.token)
    push_until_received(phone, socket)
    assert socket.events[0] == ()


def test_a_push_notifies_neither_its_sender_nor_another_teacher(
    client, connect_socket, phone, tablet
):
    bystanders = [connect_socket(device.token) for device in (phone, sign_up(client))]
    push_until_received(phone, connect_socket(tablet.token))
    assert [socket.events for socket in bystanders] == [[], []]


@pytest.mark.parametrize("token", [None, "", "a.b.c", "é", 1])
def test_an_invalid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(token)


def test_a_revoked_token_is_refused(connect_socket, phone):
    phone.send("POST", "/auth/signout")
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(phone.token)


def test_a_password_change_closes_only_the_other_sockets(connect_socket, phone, tablet):
    phone_socket, tablet_socket = connect_socket(phone.token), connect_socket(tablet.token)
    body = {"currentPassword": PASSWORD, "newPassword": "a new password"}
    phone.send("POST", "/account/password", json=body)
    wait_until(lambda: not tablet_socket.connected)
    assert phone_socket.connected
