"""Development tooling: sample records and a stand-in for the agencies. Not released."""
