import {ApiError} from '../api/ApiError';
import type {Job, JobApi} from '../api/jobApi';

export const POLL_INTERVAL_MS = 700;
export const MAX_CONSECUTIVE_FAILURES = 5;

export class JobFailedError extends Error {}

interface Options {
  onProgress: (job: Job) => void;
  signal: AbortSignal;
}

/** Polls until `startedJob` has succeeded. Returns null once `signal` is aborted. */
export async function waitForJob(
  api: Pick<JobApi, 'getJob'>,
  startedJob: Job,
  {onProgress, signal}: Options,
): Promise<Job | null> {
  let job = startedJob;
  let failureCount = 0;
  while (!signal.aborted) {
    if (job.status === 'succeeded') {
      return job;
    }
    if (job.status === 'failed') {
      throw new JobFailedError(`job ${job.id} failed`);
    }
    onProgress(job);
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    try {
      job = await api.getJob(job.id);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      const isTransient = error instanceof ApiError && !error.isRefusal;
      if (!isTransient || failureCount >= MAX_CONSECUTIVE_FAILURES) {
        throw error;
      }
    }
  }
  return null;
}
