"""Request and reply bodies. `openapi.json` and the app's types are generated from them."""
