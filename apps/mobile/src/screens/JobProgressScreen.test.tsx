import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob, getAnnouncements, renderScreen } from '../../test';
import type { Job } from '../api';
import { JobMonitor } from '../jobs';
import type { RootScreenProps } from '../navigation/types';
import { changesReceived } from '../state';
import { JobProgressScreen } from './JobProgressScreen';

function MonitoredScreen(props: RootScreenProps<'JobProgress'>) {
  return (
    <>
      <JobProgressScreen {...props} />
      <JobMonitor />
    </>
  );
}

function renderProgress(job: Job) {
  const view = renderScreen(MonitoredScreen, { data: { jobs: [job] }, params: { jobId: job.id } });
  const updateJob = (changes: Partial<Job>) =>
    act(
      () =>
        void view.store.dispatch(changesReceived({ jobs: [{ ...job, revision: 2, ...changes }] }))
    );
  return { ...view, updateJob };
}

test.each([
  ['image', { name: 'MediaViewer', params: { mediaId: 'result-1' } }],
  ['document', { name: 'Chat', params: { documentId: 'result-1' } }],
  ['transcription', { name: 'Transcript', params: { transcriptId: 'result-1' } }],
] as const)('a finished %s job opens its result', (type, expectedRoute) => {
  const { updateJob, getCurrentRoute } = renderProgress(buildJob({ type }));

  updateJob({ status: 'succeeded', resultId: 'result-1' });

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('a refusal is explained on the screen, without a toast', () => {
  const { updateJob } = renderProgress(buildJob());

  updateJob({ status: 'failed', error: 'content_refused' });

  expect(screen.getByText("This request can't be generated")).toBeOnTheScreen();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test.each([
  ['Ready: red kite over hills', { status: 'succeeded', resultId: 'result-1' }],
  ["This request can't be generated", { status: 'failed', error: 'content_refused' }],
] as const)('the outcome "%s" is announced once', (expectedAnnouncement, changes) => {
  const { updateJob } = renderProgress(buildJob());

  updateJob(changes);

  expect(getAnnouncements()).toEqual([expectedAnnouncement]);
});

test('a cancel that loses the race with success opens the result', async () => {
  const { server, getCurrentRoute } = renderProgress(buildJob());
  server.respond(
    'POST /jobs/job-1/cancel',
    buildJob({ revision: 2, status: 'succeeded', resultId: 'media-1' })
  );

  fireEvent.press(screen.getByText('Cancel'));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('MediaViewer'));
});

test('a percentage appears only when the server reports progress', () => {
  const { updateJob } = renderProgress(buildJob({ type: 'video' }));
  expect(screen.queryByText(/%/)).toBeNull();

  updateJob({ progress: 0.58 });

  expect(screen.getByText('58%')).toBeOnTheScreen();
});
