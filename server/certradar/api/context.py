"""What `create_app` hands to every route."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from certradar.api.broadcast import Broadcaster
from certradar.database.engine import SessionFactory
from certradar.domain.periods import Clock, get_kst_date


@dataclass(frozen=True)
class AppContext:
    # Routes open their own session: a `yield` dependency can deadlock the thread pool under load.
    session_factory: SessionFactory
    clock: Clock
    broadcaster: Broadcaster

    def get_today(self) -> date:
        return get_kst_date(self.clock())


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
