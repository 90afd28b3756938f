import type {Language} from '../domain/preferences';
import type {Schemas} from '../domain/records';
import type {UploadPart} from '../platform/FileStore';
import type {HttpClient} from './httpClient';

// A file of 10 MB needs longer than a normal call on a plant's mobile network.
const FILE_TIMEOUT_MS = 180_000;

export type Job = Schemas['JobRead'];

export interface JobApi {
  startImportPreview(siteId: string, file: UploadPart): Promise<Job>;
  /** Applies the file of a previewed job. A repeat does not apply it twice. */
  confirmImport(jobId: string): Promise<Job>;
  startExport(siteId: string, request: Schemas['ExportRequest']): Promise<Job>;
  startReport(siteId: string, request: Schemas['PeriodRequest']): Promise<Job>;
  getJob(jobId: string): Promise<Job>;
  downloadJobFile(jobId: string): Promise<Uint8Array>;
  downloadRegisterTemplate(language: Language): Promise<Uint8Array>;
}

export function createJobApi(client: HttpClient): JobApi {
  async function downloadFile(url: string, params?: object) {
    const content = await client.send<ArrayBuffer>({
      url,
      params,
      responseType: 'arraybuffer',
      timeout: FILE_TIMEOUT_MS,
    });
    return new Uint8Array(content);
  }

  return {
    startImportPreview(siteId, file) {
      const data = new FormData();
      data.append('file', file as Blob);
      return client.send({
        method: 'POST',
        url: `/sites/${siteId}/imports`,
        data,
        timeout: FILE_TIMEOUT_MS,
      });
    },
    confirmImport: jobId =>
      client.send({method: 'POST', url: `/jobs/${jobId}/confirm`}),
    startExport: (siteId, data) =>
      client.send({method: 'POST', url: `/sites/${siteId}/exports`, data}),
    startReport: (siteId, data) =>
      client.send({method: 'POST', url: `/sites/${siteId}/reports`, data}),
    getJob: jobId => client.send({url: `/jobs/${jobId}`}),
    downloadJobFile: jobId => downloadFile(`/jobs/${jobId}/file`),
    downloadRegisterTemplate: language =>
      downloadFile('/register-template', {language}),
  };
}
