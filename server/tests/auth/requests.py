EMAIL = "nila@sceneway.test"
PASSWORD = "sleeper car 42"


def create_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def sign_in(client, email=EMAIL, password=PASSWORD, **options):
    return client.post("/auth/signin", json={"email": email, "password": password}, **options)


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_account(client, tokens):
    return client.get("/account", headers=create_headers(tokens))
