from uuid import UUID

from trunnion.auth.permissions import require_role
from trunnion.database import ROW_LOCK
from trunnion.errors import ConflictError
from trunnion.records.writer import RecordWriter
from trunnion.sites.models import Site
from trunnion.sites.schemas import SiteCreate, SiteUpdate
from trunnion.users.schemas import Role


async def create_site(writer: RecordWriter, body: SiteCreate) -> Site:
    user = writer.user
    await writer.session.refresh(user, with_for_update=ROW_LOCK)
    require_role(user, Role.ADMIN, "creating a site")
    if site := await writer.session.get(Site, body.id):
        if site.id not in user.site_ids:
            raise ConflictError("id_in_use", f"id {body.id} is used by another site", "id")
        return site
    site = Site(**dict(body), created_by=user.id)
    writer.session.add(site)
    user.site_ids = [*user.site_ids, site.id]
    await writer.session.flush()
    return site


async def update_site(writer: RecordWriter, site_id: UUID, changes: SiteUpdate) -> Site:
    await writer.lock_site(site_id)
    require_role(writer.user, Role.ANALYST, "changing a site's settings")
    if "name" in changes:
        require_role(writer.user, Role.ADMIN, "renaming a site")
    site = await writer.session.get_one(Site, site_id)
    if await writer.register_mutation():
        writer.apply_changes(site, changes)
    return site
