"""SafetyKorea: the KC certification and recall API."""
