import { act, screen } from '@testing-library/react-native';

import { buildJob, buildSyncPage, getAnnouncements, renderScreen } from '../../test';
import { changesReceived } from '../state';
import { JobMonitor } from './JobMonitor';
import { POLL_INTERVAL_MS } from './useJobPolling';

const SUCCEEDED_JOB = buildJob({ revision: 2, status: 'succeeded', resultId: 'media-1' });

const advancePolls = (pollCount: number) =>
  act(() => jest.advanceTimersByTimeAsync(pollCount * POLL_INTERVAL_MS + 100));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a running job is polled every 3 seconds', async () => {
  const { server } = renderScreen(JobMonitor, { data: { jobs: [buildJob()] } });
  server.respond('GET /jobs/job-1', buildJob());

  await act(() => jest.advanceTimersByTimeAsync(9100));

  expect(server.getRequests('GET /jobs/job-1')).toHaveLength(3);
});

test('polling stops when the job has finished', async () => {
  const { server } = renderScreen(JobMonitor, { data: { jobs: [buildJob()] } });
  server.respond('GET /jobs/job-1', SUCCEEDED_JOB);
  server.respond('GET /sync', buildSyncPage({ jobs: [SUCCEEDED_JOB] }));
  await advancePolls(1);

  await advancePolls(3);

  expect(server.getRequests('GET /jobs/job-1')).toHaveLength(1);
});

test('a job that finishes elsewhere shows a toast and does not navigate', () => {
  const { store, getCurrentRoute } = renderScreen(JobMonitor, { data: { jobs: [buildJob()] } });

  act(() => void store.dispatch(changesReceived({ jobs: [SUCCEEDED_JOB] })));

  expect(screen.getByText('Ready: red kite over hills')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('ScreenUnderTest');
});

test('a job is announced once when a poll and a sync both report its end', () => {
  const { store } = renderScreen(JobMonitor, { data: { jobs: [buildJob()] } });

  act(() => void store.dispatch(changesReceived({ jobs: [SUCCEEDED_JOB] })));
  act(() => void store.dispatch(changesReceived({ jobs: [{ ...SUCCEEDED_JOB, revision: 3 }] })));

  expect(getAnnouncements()).toEqual(['Ready: red kite over hills']);
});

test('a job that had finished before the first sync shows no toast', () => {
  const { store } = renderScreen(JobMonitor);

  act(() => void store.dispatch(changesReceived({ jobs: [SUCCEEDED_JOB] })));

  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a long prompt is shortened in the toast', () => {
  const { store } = renderScreen(JobMonitor, { data: { jobs: [buildJob()] } });
  const job = { ...SUCCEEDED_JOB, title: '🪁'.repeat(1000) };

  act(() => void store.dispatch(changesReceived({ jobs: [job] })));

  expect(screen.getByText(`Ready: ${'🪁'.repeat(49)}…`)).toBeOnTheScreen();
});
