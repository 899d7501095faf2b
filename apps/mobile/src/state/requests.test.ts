import { waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../test/createTestStore';
import { buildJob } from '../../test/factories';
import { buildErrorResponse } from '../../test/fakeApi';
import { buildDeviceFile } from '../../test/fakeServices';
import { api } from '../api';
import {
  callApi,
  consentAnswered,
  endSession,
  selectIsConsentRequested,
  selectIsOffline,
  selectPaywallRequest,
  uploadFile,
} from '.';

const job = buildJob();
const busyResponse = buildErrorResponse(503, 'service_unavailable', {}, { 'retry-after': '0' });

function startRequest(...responses) {
  const { store, server } = createTestStore();
  server.respond('GET /jobs/job-1', ...responses);
  const result = store.dispatch(callApi(api.endpoints.getJob, 'job-1'));
  return { store, result, listRequests: () => server.getRequests('GET /jobs/job-1') };
}

async function answerConsent(store, isAccepted) {
  await waitFor(() => expect(selectIsConsentRequested(store.getState())).toBe(true));
  store.dispatch(consentAnswered({ isAccepted }));
}

test('sends the session token', async () => {
  const { result, listRequests } = startRequest(job);

  await result;

  expect(listRequests()[0].headers.Authorization).toBe('Bearer test-token');
});

test('repeats a request after a 503 with Retry-After', async () => {
  await expect(startRequest(busyResponse, job).result).resolves.toEqual(job);
});

test('fails after three repeats', async () => {
  const { result, listRequests } = startRequest(busyResponse);

  await expect(result).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(listRequests()).toHaveLength(4);
});

test('stays online after a 502 that the API itself sent', async () => {
  const { store, result } = startRequest(buildErrorResponse(502, 'provider_error'));

  await expect(result).rejects.toMatchObject({ code: 'provider_error' });
  expect(selectIsOffline(store.getState())).toBe(false);
});

test('requests the Paywall after a 402', async () => {
  const { store, result } = startRequest(
    buildErrorResponse(402, 'quota_exceeded', { quotaType: 'image' })
  );

  await expect(result).rejects.toMatchObject({ code: 'quota_exceeded' });
  expect(selectPaywallRequest(store.getState())).toEqual({ quotaType: 'image' });
});

test('repeats a request after consent is given', async () => {
  const { store, result } = startRequest(buildErrorResponse(403, 'consent_required'), job);

  await answerConsent(store, true);

  await expect(result).resolves.toEqual(job);
});

test('fails a request after consent is declined', async () => {
  const { store, result } = startRequest(buildErrorResponse(403, 'consent_required'), job);

  await answerConsent(store, false);

  await expect(result).rejects.toMatchObject({ code: 'consent_required' });
});

test('cancels a request that is open at sign-out', async () => {
  const { store, result } = startRequest(job);

  await store.dispatch(endSession());

  await expect(result).rejects.toMatchObject({ code: 'canceled' });
});

test('does not send an upload whose signal is aborted', async () => {
  const { store, server } = createTestStore();
  const controller = new AbortController();
  controller.abort();

  const result = store.dispatch(
    uploadFile({
      url: '/documents',
      file: buildDeviceFile(),
      fields: {},
      signal: controller.signal,
    })
  );

  await expect(result).rejects.toMatchObject({ code: 'canceled' });
  expect(server.getRequests('POST /documents')).toEqual([]);
});
