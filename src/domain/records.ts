import type {components} from '../api/generated/schema';

export type Schemas = components['schemas'];

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** Each synced entity as the server returns it. */
export interface ServerRecords {
  site: Schemas['SiteRead'];
  node: Schemas['NodeRead'];
  point: Schemas['PointRead'];
  route: Schemas['RouteRead'];
  routeRun: Schemas['RouteRunRead'];
  reading: Schemas['ReadingRead'];
  action: Schemas['ActionRead'];
  evidence: Schemas['EvidenceRead'];
}

export interface CreateBodies {
  site: Schemas['SiteCreate'];
  node: Schemas['NodeCreate'];
  point: Schemas['PointCreate'];
  route: Schemas['RouteCreate'];
  routeRun: Schemas['RouteRunCreate'];
  reading: Schemas['ReadingCreate'];
  action: Schemas['ActionCreate'];
  evidence: Schemas['EvidenceCreate'];
}

export interface UpdateBodies {
  site: Schemas['SiteUpdate'];
  node: Schemas['NodeUpdate'];
  point: Schemas['PointUpdate'];
  route: Schemas['RouteUpdate'];
  routeRun: Schemas['RouteRunUpdate'];
  reading: Schemas['ReadingUpdate'];
  action: Schemas['ActionUpdate'];
  evidence: Schemas['EvidenceUpdate'];
}

export type Entity = keyof ServerRecords;
export type ServerRecord = ServerRecords[Entity];

/** A record on the phone. Its `version` is 0 until the server has returned it. */
export type LocalRecord<E extends Entity> = ServerRecords[E] & {
  syncState: SyncState;
};

export type Site = LocalRecord<'site'>;
export type Node = LocalRecord<'node'>;
export type Point = LocalRecord<'point'>;
export type Route = LocalRecord<'route'>;
export type RouteRun = LocalRecord<'routeRun'>;
export type Reading = LocalRecord<'reading'>;
export type Action = LocalRecord<'action'>;
export type Evidence = LocalRecord<'evidence'>;

export type User = Schemas['UserRead'];
export type Member = Schemas['MemberRead'];
export type Role = Schemas['Role'];
export type Technique = Schemas['Technique'];
export type Axis = Schemas['Axis'];
export type Bearing = Schemas['Bearing'];
export type Status = Schemas['Status'];
export type Finding = Schemas['FindingData'];
export type SkippedCheck = Schemas['SkippedCheck'];
export type SpectrumKind = Schemas['SpectrumKind'];
export type QualityFlag = Schemas['QualityFlag'];
export type VibrationMetrics = Schemas['VibrationMetrics'];
export type ReadingFields = Schemas['ReadingFields'];
export type MediaKind = Schemas['MediaKind'];

export interface MediaReference {
  key: string;
  kind: MediaKind;
}
