"""Every router of the API. Importing this module also registers every model."""

from trunnion.actions.router import router as actions_router
from trunnion.auth.router import router as auth_router
from trunnion.evidence.router import router as evidence_router
from trunnion.health.router import router as health_router
from trunnion.jobs.router import router as jobs_router
from trunnion.magic_links.router import router as magic_links_router
from trunnion.media.router import router as media_router
from trunnion.nodes.router import router as nodes_router
from trunnion.points.router import router as points_router
from trunnion.readings.router import router as readings_router
from trunnion.route_runs.router import router as route_runs_router
from trunnion.routes.router import router as routes_router
from trunnion.sites.router import router as sites_router
from trunnion.sync.live import router as live_router
from trunnion.sync.router import router as sync_router
from trunnion.users.router import router as users_router

ROUTERS = [
    actions_router,
    auth_router,
    evidence_router,
    health_router,
    jobs_router,
    live_router,
    magic_links_router,
    media_router,
    nodes_router,
    points_router,
    readings_router,
    route_runs_router,
    routes_router,
    sites_router,
    sync_router,
    users_router,
]
