// The queue against the real server, without screens.
import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fastCheck from 'fast-check';

import { SAMPLE_PHOTO_URI } from '../../dev/preview/standIns/photos';
import type { ReportRead } from '../src/api/generated';
import { listOwnReportsOptions } from '../src/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../src/api/queryClient';
import { initializeApp } from '../src/initializeApp';
import {
  EMPTY_DRAFT,
  findLocalReport,
  saveReportDraft,
  useLocalReportStore,
} from '../src/storage/localReportStore';
import { useSettingsStore } from '../src/storage/settingsStore';
import { enqueueReport, flushReportQueue } from '../src/sync/reportQueue';
import { reportSync } from '../src/sync/reportSync';
import { runBackgroundSync } from '../src/sync/runBackgroundSync';
import { device, network, runServerCommand } from './support/appHarness';
import type { NetworkFault } from './support/networkProxy';

const LOCATION = { source: 'address', position: null, address: 'Lipová 14' } as const;

function createEnvironment() {
  return { apiUrl: network.url, platformAdapters: { ...device } };
}

/** Drops the query cache and reads every store from disk again. */
async function restartWithoutScreens() {
  queryClient.clear();
  await initializeApp(createEnvironment());
}

async function submitReport(description: string, photoUri = SAMPLE_PHOTO_URI) {
  const localId = randomUUID();
  const photoPaths = [await device.files.storeFile(photoUri)];
  const draft = { ...EMPTY_DRAFT, category: 'road', location: LOCATION } as const;
  saveReportDraft(localId, { ...draft, description, photoPaths });
  await enqueueReport(localId);
  await flushReportQueue();
  return localId;
}

/** Returns each stored report's description and photo count, oldest first. */
async function listServerReports() {
  const { installId } = useSettingsStore.getState();
  const reports = await runServerCommand<ReportRead[]>('list_device_reports', { installId });
  return reports.reverse().map(({ description, photoUrls }) => [description, photoUrls.length]);
}

function countUploads() {
  return network.requests.filter((request) => request === 'POST /api/v1/reports').length;
}

beforeEach(restartWithoutScreens);

test('each submitted report ends on the server exactly once, whatever fails', async () => {
  const faults = ['unreachable', 'lostResponse', 'serverError', 'captivePortal'] as const;
  const step = fastCheck.constantFrom('submit', 'submit', 'restart', 'reconnect', ...faults);
  const steps = fastCheck.array(step, { minLength: 6, maxLength: 10 });

  await fastCheck.assert(
    fastCheck.asyncProperty(steps, async (stepNames) => {
      await AsyncStorage.clear();
      await restartWithoutScreens();
      const expectedReports = [];

      for (const [index, stepName] of stepNames.entries()) {
        if (stepName === 'submit') {
          await submitReport(`Pothole number ${index}`);
          expectedReports.push([`Pothole number ${index}`, 1]);
        } else if (stepName === 'restart') {
          await restartWithoutScreens();
        } else {
          network.setFault(stepName === 'reconnect' ? undefined : stepName);
        }
        await flushReportQueue();
      }
      network.setFault(undefined);
      await flushReportQueue();

      expect((await listServerReports()).sort()).toEqual(expectedReports);
      expect(useLocalReportStore.getState().reports).toEqual([]);
      expect(device.files.storage).toEqual({});
    }),
    { seed: 20270412, numRuns: 15 },
  );
});

test('a lost response and four restarts leave one report with one photo', async () => {
  network.setFault('lostResponse');
  await submitReport('The lamp is dark.');

  for (let restartCount = 0; restartCount < 4; restartCount += 1) {
    await restartWithoutScreens();
    await flushReportQueue();
  }
  network.setFault(undefined);
  await flushReportQueue();

  expect(await listServerReports()).toEqual([['The lamp is dark.', 1]]);
  expect(useLocalReportStore.getState().reports).toEqual([]);
});

test('three queued reports survive a restart and get three IDs, with their photos', async () => {
  const descriptions = ['The first pothole', 'The second pothole', 'The third pothole'];
  network.setFault('unreachable');
  for (const description of descriptions) await submitReport(description);

  await restartWithoutScreens();
  network.setFault(undefined);
  await flushReportQueue();

  expect(await listServerReports()).toEqual(descriptions.map((description) => [description, 1]));
});

test.each<NetworkFault>(['serverError', 'captivePortal'])('%s keeps it queued', async (fault) => {
  network.setFault(fault);

  const localId = await submitReport('The lamp is dark.');

  expect(findLocalReport(localId)?.status).toBe('queued');
});

test('a refused report returns to a draft with the reason, and blocks no other', async () => {
  network.setFault('unreachable');
  const refusedId = await submitReport('With a text file', `data:;base64,${btoa('text')}`);
  await submitReport('With a real photo');

  network.setFault(undefined);
  await flushReportQueue();

  expect(findLocalReport(refusedId)).toMatchObject({
    status: 'draft',
    serverMessage: 'The file is not a JPEG, PNG or WebP image.',
  });
  expect(await listServerReports()).toEqual([['With a real photo', 1]]);
});

test('a 429 stays queued with the message, and is not retried before Retry-After', async () => {
  const { installId } = useSettingsStore.getState();
  const values = { installId, category: 'road', description: 'An earlier one', address: 'Lipová' };
  await Promise.all(Array.from({ length: 30 }, () => runServerCommand('create_report', values)));

  const localId = await submitReport('One report too many');
  await restartWithoutScreens();
  await flushReportQueue();

  expect(findLocalReport(localId)).toMatchObject({
    status: 'queued',
    serverMessage: 'You can send at most 30 reports a day.',
  });
  expect(countUploads()).toBe(1);
});

test('a background run sends the queue and keeps earlier reports in the offline list', async () => {
  await submitReport('Sent on Monday');
  network.setFault('unreachable');
  await submitReport('Queued on Tuesday');
  queryClient.clear();

  network.setFault(({ method }) => (method === 'POST' ? undefined : 'unreachable'));
  await runBackgroundSync(createEnvironment());

  const cachedReports = queryClient.getQueryData(listOwnReportsOptions().queryKey)?.items;
  expect(cachedReports?.map(({ description }) => description)).toEqual([
    'Queued on Tuesday',
    'Sent on Monday',
  ]);
});

test('a failed report is retried after its backoff without any trigger', async () => {
  network.setFault('serverError');
  await submitReport('The lamp is dark.');
  network.setFault(undefined);
  const queueChanged = new Promise((resolve) => useLocalReportStore.subscribe(resolve));

  jest.useFakeTimers();
  const stopTask = reportSync.startTask!();
  jest.advanceTimersByTime(10_000);
  jest.useRealTimers();
  await queueChanged;
  stopTask();

  expect(await listServerReports()).toEqual([['The lamp is dark.', 1]]);
});
