"""Acts at an exact point of a run: just before a given agency request."""

import httpx


def create_hooked_client(url_fragment, action):
    """Return a client that calls `action` before each request whose URL has `url_fragment`."""

    def check_request(request):
        if url_fragment in str(request.url):
            action()

    return httpx.Client(event_hooks={"request": [check_request]})


def list_requested_values(stand_in, parameter_name):
    return [
        request.parameters[parameter_name]
        for request in stand_in.requests
        if parameter_name in request.parameters
    ]
