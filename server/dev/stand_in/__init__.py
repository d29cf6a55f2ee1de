"""A loopback HTTP server that speaks both agencies' protocols, for development and tests."""

from dev.stand_in.messages import Fault, LoggedRequest
from dev.stand_in.server import AgencyStandIn

__all__ = ["AgencyStandIn", "Fault", "LoggedRequest"]
