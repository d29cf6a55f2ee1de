"""Pure rules and their data files. Nothing here reads a database, the network or settings."""
