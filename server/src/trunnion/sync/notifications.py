"""Delivers each committed site version to the sockets of every worker, through LISTEN/NOTIFY."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
import structlog

from trunnion.records.writer import SITE_VERSION_CHANNEL

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscription:
    """Holds only the latest version of each site, so a slow socket needs no more memory."""

    site_ids: set[UUID] = field(default_factory=set)
    pending_versions: dict[UUID, int] = field(default_factory=dict)
    has_versions: asyncio.Event = field(default_factory=asyncio.Event)

    async def receive_versions(self) -> dict[UUID, int]:
        await self.has_versions.wait()
        self.has_versions.clear()
        versions, self.pending_versions = self.pending_versions, {}
        return versions


class VersionBroadcaster:
    """One per worker, with one database connection for all of the worker's sockets."""

    def __init__(self) -> None:
        self.subscriptions: set[Subscription] = set()

    @contextmanager
    def open_subscription(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def publish_version(self, site_id: UUID, version: int) -> None:
        for subscription in self.subscriptions:
            if site_id in subscription.site_ids:
                subscription.pending_versions[site_id] = version
                subscription.has_versions.set()

    async def relay_notifications(self, database_url: str) -> None:
        """Run until cancelled. The next heartbeat makes up for what a reconnect misses."""
        while True:
            try:
                connection = await psycopg.AsyncConnection.connect(database_url, autocommit=True)
                async with connection:
                    await connection.execute(f"LISTEN {SITE_VERSION_CHANNEL}")
                    async for notification in connection.notifies():
                        site_id, version = notification.payload.split()
                        self.publish_version(UUID(site_id), int(version))
            except psycopg.OperationalError as error:
                logger.warning("listen_connection_lost", error=str(error))
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
