from uuid import UUID

from fastapi import APIRouter

from trunnion.evidence import service
from trunnion.evidence.models import Evidence
from trunnion.evidence.schemas import EvidenceCreate, EvidenceRead, EvidenceUpdate
from trunnion.records.writer import Writer

router = APIRouter(prefix="/actions/{action_id}/evidence", tags=["evidence"])


@router.post("", response_model=EvidenceRead)
async def create_evidence(writer: Writer, action_id: UUID, body: EvidenceCreate) -> Evidence:
    return await service.create_evidence(writer, action_id, body)


@router.patch("/{evidence_id}", response_model=EvidenceRead)
async def update_evidence(
    writer: Writer, action_id: UUID, evidence_id: UUID, changes: EvidenceUpdate
) -> Evidence:
    return await service.update_evidence(writer, action_id, evidence_id, changes)


@router.delete("/{evidence_id}", response_model=EvidenceRead)
async def delete_evidence(writer: Writer, action_id: UUID, evidence_id: UUID) -> Evidence:
    return await service.delete_evidence(writer, action_id, evidence_id)
