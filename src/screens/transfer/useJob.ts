import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Job} from '../../api/jobApi';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useSession} from '../../hooks/useSession';
import {JobFailedError, waitForJob} from '../../operations/waitForJob';

/** `progress` is null until a worker has started the job. */
export type JobState =
  | {phase: 'idle'}
  | {phase: 'running'; progress: number | null}
  | {phase: 'succeeded'; job: Job}
  | {phase: 'failed'; message: string};

export interface JobRunner {
  state: JobState;
  /** Starts a job and follows it, in place of the previous one. */
  start: (startJob: () => Promise<Job>) => void;
  /** Stops following the job. The server still finishes it. */
  reset: () => void;
}

export function useJob(): JobRunner {
  const {t} = useTranslation();
  const {api} = useSession();
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState<JobState>({phase: 'idle'});
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function showProgress({status, progress}: Job) {
    setState({
      phase: 'running',
      progress: status === 'queued' ? null : progress,
    });
  }

  async function followJob(startJob: () => Promise<Job>, signal: AbortSignal) {
    try {
      const job = await waitForJob(api, await startJob(), {
        onProgress: showProgress,
        signal,
      });
      if (job) {
        setState({phase: 'succeeded', job});
      }
    } catch (error) {
      if (!signal.aborted) {
        const message =
          error instanceof JobFailedError
            ? t('transfer.job.failed')
            : getErrorMessage(error);
        setState({phase: 'failed', message});
      }
    }
  }

  return {
    state,
    start(startJob) {
      abortController.current?.abort();
      abortController.current = new AbortController();
      setState({phase: 'running', progress: null});
      void followJob(startJob, abortController.current.signal);
    },
    reset() {
      abortController.current?.abort();
      setState({phase: 'idle'});
    },
  };
}
