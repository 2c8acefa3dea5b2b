import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PHOTO_URI } from '../../dev/preview/standIns/photos';
import type { ReportRead } from '../src/api/generated';
import {
  device,
  network,
  openPath,
  pressControl,
  renderApp,
  restartApp,
  runServerCommand,
  setOnline,
  typeText,
} from './support/appHarness';

const INSTALL_ID = '7111a000-0000-4000-8000-0000000000aa';
const DESCRIPTION = 'The lamp by the crossing is dark.';
const REPORT_ID_PATTERN = /^\d{4}-0001$/;
// 20 m north of the fake device's position.
const NEARBY_REPORT = { category: 'lighting', lat: 50.08438, lng: 14.3531 };

function openForm() {
  return renderApp({ path: 'report-fault', settings: { installId: INSTALL_ID } });
}

async function fillForm() {
  await pressControl('Lighting', 'radio');
  await pressControl('Type an address');
  await typeText('Address', 'Lipová 14');
  await typeText('What is wrong?', DESCRIPTION);
}

async function takePhoto() {
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

/** Returns the function that ends the photo's compression. */
async function startSlowPhoto() {
  let resolvePhoto!: (uris: string[]) => void;
  device.photos.cameraResult = new Promise((resolve) => (resolvePhoto = resolve));
  await pressControl('Take photo');
  return () => resolvePhoto([SAMPLE_PHOTO_URI]);
}

async function sendReport() {
  await pressControl('Send report');
  await screen.findByRole('heading', { name: 'Report sent' });
}

function listServerReports() {
  return runServerCommand<ReportRead[]>('list_device_reports', { installId: INSTALL_ID });
}

test('acceptance check 4: a report sent offline is queued, and gets its ID on reconnect', async () => {
  await openForm();
  setOnline(false);
  await fillForm();
  await takePhoto();

  await pressControl('Send report');
  await screen.findByRole('heading', { name: 'Your report is queued' });
  await pressControl('Done');
  openPath('reports');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  setOnline(true);

  expect(await screen.findByText(REPORT_ID_PATTERN)).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(await listServerReports()).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});

test('a screen-reader user without map or GPS reports a fault by roles and names alone', async () => {
  device.screenReader.setEnabled(true);
  device.location.result = { status: 'denied' };
  await openForm();

  await pressControl('Use my location');
  await fillForm();
  await sendReport();

  expect(screen.getByLabelText(/^Report ID, \d \d \d \d, 0 0 0 1$/)).toBeOnTheScreen();
  await waitFor(() => expect(device.screenReader.announcements.join()).toContain('Report sent'));
  expect(await listServerReports()).toMatchObject([
    { category: 'lighting', address: 'Lipová 14', description: DESCRIPTION, lat: null },
  ]);
});

test('a typed address submits while the position never arrives', async () => {
  device.location.result = new Promise(() => {});
  await openForm();

  await pressControl('Use my location');
  await fillForm();
  await sendReport();

  expect(screen.getByText(REPORT_ID_PATTERN)).toBeOnTheScreen();
});

test('the notification permission is requested once a report has its ID', async () => {
  device.localNotifications.permission = 'undetermined';
  await openForm();
  await fillForm();

  await sendReport();

  await waitFor(() => expect(device.localNotifications.permission).toBe('granted'));
});

test('the gallery stays available when the camera is denied', async () => {
  device.photos.cameraResult = 'denied';
  await openForm();

  await pressControl('Take photo');
  await screen.findByRole('button', { name: /The camera is turned off.*Open Settings/ });
  await pressControl('Choose from the gallery');

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('a report keeps three photos when the gallery returns more', async () => {
  device.photos.galleryUris = Array(4).fill(SAMPLE_PHOTO_URI);
  await openForm();

  await pressControl('Choose from the gallery');

  expect(await screen.findAllByRole('button', { name: /^Remove photo/ })).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Take photo' })).not.toBeOnTheScreen();
});

test('the draft and the photo are restored after the app is killed behind the camera', async () => {
  device.photos.cameraResult = new Promise(() => {});
  await openForm();
  await fillForm();
  await pressControl('Take photo');

  device.photos.pendingUris = [SAMPLE_PHOTO_URI];
  await restartApp();
  openPath('report-fault');

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue(DESCRIPTION);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Lipová 14');
  expect(screen.getByRole('radio', { name: 'Lighting' })).toBeChecked();
});

test('a report cannot be sent while its photo is being compressed', async () => {
  await openForm();
  await fillForm();

  await startSlowPhoto();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('a photo that is ready only after the user has left joins the draft', async () => {
  await openForm();
  await fillForm();
  const finishPhoto = await startSlowPhoto();
  await pressControl('Back');

  finishPhoto();
  await waitFor(() => expect(device.screenReader.announcements).toContain('Photo added'));
  openPath('report-fault');

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue(DESCRIPTION);
});

test('an incomplete form names each problem and sends nothing', async () => {
  await openForm();
  await typeText('What is wrong?', 'Dark      ');
  await typeText('E-mail or phone (optional)', 'jana@example');

  await pressControl('Send report');

  expect(await screen.findByText('Enter at least 10 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the kind of fault.')).toBeOnTheScreen();
  expect(screen.getByText('Say where it is.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an e-mail address or a phone number.')).toBeOnTheScreen();
  expect(network.requests).not.toContain('POST /api/v1/reports');
});

test('a refused report shows the reason, and can be corrected and sent', async () => {
  device.photos.cameraResult = [`data:;base64,${btoa('not an image')}`];
  await openForm();
  await fillForm();
  await takePhoto();

  await pressControl('Send report');
  await screen.findByText('The file is not a JPEG, PNG or WebP image.');
  await pressControl('Edit report');
  await pressControl('Remove photo 1');
  await sendReport();

  expect(await listServerReports()).toMatchObject([{ description: DESCRIPTION, photoUrls: [] }]);
});

test('discarding a draft deletes it with its photo', async () => {
  await openForm();
  await takePhoto();

  await pressControl('Discard this draft');
  await pressControl('Discard');
  openPath('reports');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(device.files.storage).toEqual({});
});

test('a nearby report can be followed instead, without its text or notes', async () => {
  const values = { ...NEARBY_REPORT, description: 'A private description' };
  const { id } = await runServerCommand('create_report', values);
  await runServerCommand('change_report_status', {
    id,
    status: 'accepted',
    note: 'A private note',
  });
  await openForm();

  await pressControl('Lighting', 'radio');
  await pressControl('Use my location');
  await pressControl('Already reported 20 m away, Lighting, accepted, Follow');

  expect(await screen.findByRole('heading', { name: `Report ${id}` })).toBeOnTheScreen();
  expect(screen.getByText(/1 neighbour follows this/)).toBeOnTheScreen();
  expect(screen.queryByText(/A private/)).not.toBeOnTheScreen();
});

test("a report's timeline with the office's note is available offline", async () => {
  const values = { ...NEARBY_REPORT, description: DESCRIPTION, installId: INSTALL_ID };
  const { id } = await runServerCommand('create_report', values);
  await runServerCommand('change_report_status', { id, status: 'accepted', note: 'Thank you.' });
  await renderApp({ path: 'reports', settings: { installId: INSTALL_ID } });
  await screen.findByText(id);

  setOnline(false);
  await restartApp();
  openPath(`reports/${id}`);

  expect(await screen.findByLabelText(/^Accepted, .*, Thank you\.$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});
