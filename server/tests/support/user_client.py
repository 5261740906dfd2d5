from functools import partialmethod


class UserClient:
    """Sends requests as one signed-in device."""

    def __init__(self, client, *, token, user_id, email):
        self._client = client
        self.token = token
        self.id = user_id
        self.email = email

    def request(self, method, url, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self._client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")
