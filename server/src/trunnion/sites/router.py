from uuid import UUID

from fastapi import APIRouter

from trunnion.records.writer import Writer
from trunnion.sites import service
from trunnion.sites.models import Site
from trunnion.sites.schemas import SiteCreate, SiteRead, SiteUpdate

router = APIRouter(tags=["sites"])


@router.post("/sites", response_model=SiteRead)
async def create_site(writer: Writer, body: SiteCreate) -> Site:
    return await service.create_site(writer, body)


@router.patch("/sites/{site_id}", response_model=SiteRead)
async def update_site(writer: Writer, site_id: UUID, changes: SiteUpdate) -> Site:
    return await service.update_site(writer, site_id, changes)
