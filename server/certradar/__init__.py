"""The CertRadar server."""
