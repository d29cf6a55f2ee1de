"""The `certradar` command. Each command reads its settings and creates its engine and clients."""
