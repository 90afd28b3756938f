import {v4 as createUuid} from 'uuid';
import type {Job, JobApi} from '../../src/api/jobApi';
import type {FakeServer} from './FakeServer';

export const FAKE_FILE_CONTENT = Uint8Array.of(1, 2, 3);

const FILE = {
  name: 'file.csv',
  mimeType: 'text/csv',
  sizeBytes: FAKE_FILE_CONTENT.length,
  itemCount: 1,
};

/** Every job has succeeded at its first poll. No file is parsed or written. */
export function createFakeJobApi(server: FakeServer): JobApi {
  const jobs = new Map<string, Job>();

  function startJob(kind: Job['kind'], id = createUuid()) {
    return server.respondToWrite((): Job => {
      const job = {id, kind, summary: null, file: null};
      const result = kind.startsWith('import')
        ? {
            summary: {
              rowCount: 0,
              ignoredColumns: [],
              counts: [],
              changes: [],
              problemCount: 0,
              problems: [],
            },
          }
        : {file: FILE};
      jobs.set(id, {...job, ...result, status: 'succeeded', progress: 1});
      return {...job, status: 'queued', progress: 0};
    });
  }

  return {
    startImportPreview: () => startJob('import_preview'),
    confirmImport: jobId => startJob('import', jobId),
    startExport: () => startJob('export'),
    startReport: () => startJob('report'),
    getJob: jobId => server.respond(() => jobs.get(jobId) as Job),
    downloadJobFile: () => server.respond(() => FAKE_FILE_CONTENT),
    downloadRegisterTemplate: () => server.respond(() => FAKE_FILE_CONTENT),
  };
}
