import {createUnreachableError} from '../api/ApiError';
import {
  JobFailedError,
  MAX_CONSECUTIVE_FAILURES,
  waitForJob,
} from './waitForJob';

const QUEUED = {id: 'job', status: 'queued', progress: 0};
const SUCCEEDED = {id: 'job', status: 'succeeded', progress: 1};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pollJob(
  getJob,
  {onProgress = () => {}, signal = new AbortController().signal} = {},
) {
  const [result] = await Promise.all([
    waitForJob({getJob}, QUEUED, {onProgress, signal}),
    jest.runAllTimersAsync(),
  ]);
  return result;
}

it('reports progress until the job succeeds', async () => {
  const running = {id: 'job', status: 'running', progress: 0.5};
  const getJob = jest
    .fn()
    .mockResolvedValueOnce(running)
    .mockResolvedValue(SUCCEEDED);
  const onProgress = jest.fn();

  await pollJob(getJob, {onProgress});

  expect(onProgress.mock.calls).toEqual([[QUEUED], [running]]);
});

it('rejects when the job fails', async () => {
  const getJob = jest.fn().mockResolvedValue({id: 'job', status: 'failed'});

  await expect(pollJob(getJob)).rejects.toThrow(JobFailedError);
});

it('keeps polling after a lost response', async () => {
  const getJob = jest
    .fn()
    .mockRejectedValueOnce(createUnreachableError('Network Error'))
    .mockResolvedValue(SUCCEEDED);

  expect(await pollJob(getJob)).toBe(SUCCEEDED);
});

it('rejects when the server stays unreachable', async () => {
  const getJob = jest
    .fn()
    .mockRejectedValue(createUnreachableError('Network Error'));

  await expect(pollJob(getJob)).rejects.toThrow('Network Error');
  expect(getJob).toHaveBeenCalledTimes(MAX_CONSECUTIVE_FAILURES);
});

it('returns null once the signal is aborted', async () => {
  const controller = new AbortController();

  const result = await pollJob(jest.fn().mockResolvedValue(QUEUED), {
    onProgress: () => controller.abort(),
    signal: controller.signal,
  });

  expect(result).toBeNull();
});
