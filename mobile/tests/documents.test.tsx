import { act, screen } from '@testing-library/react-native';

import type { MagazineIssueRead, SuggestionRead } from '../src/api/generated';
import { listNoticesOptions } from '../src/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../src/api/queryClient';
import { clearCacheStorage } from '../src/storage/cacheStorage';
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

const SUGGESTION_TEXT = 'Please add tram departures.';

function createNotice(values: object) {
  return runServerCommand('create_notice', { title: 'Closure', postedAt: '2020-01-01', ...values });
}

function createIssue() {
  const values = { year: 2027, number: 1, pageTexts: ['The lindens are back'] };
  return runServerCommand<MagazineIssueRead>('create_magazine_issue', values);
}

async function openAttachment(pageTexts: string[]) {
  const { id } = await createNotice({ attachments: [{ name: 'Decision', pageTexts }] });
  await renderApp({ path: `notices/${id}` });
  await pressControl(/^Decision, PDF/);
}

async function listSuggestionTexts() {
  const suggestions = await runServerCommand<SuggestionRead[]>('list_suggestions');
  return suggestions.map(({ text }) => text);
}

describe('notice board', () => {
  test('search and the department filter narrow the list together', async () => {
    const { id: departmentId } = await runServerCommand('create_department', { name: 'Transport' });
    await createNotice({ title: 'Closure of Mlýnská', departmentId });
    await createNotice({ title: 'Closure of Lipová', departmentId });
    await createNotice({ title: 'Trees in Mlýnská' });
    await renderApp({ path: 'notices' });

    await typeText('Search notices', 'mlynska');
    await pressControl('Transport', 'radio');

    expect(screen.getAllByRole('button', { name: /Posted/ })).toHaveLength(1);
    expect(screen.getByText('Closure of Mlýnská')).toBeOnTheScreen();
  });

  test('a cached notice is hidden once its removal date has passed', async () => {
    await createNotice({});
    await renderApp({ path: 'notices' });
    await screen.findByText('Closure');
    setOnline(false);

    act(() => {
      queryClient.setQueryData(listNoticesOptions().queryKey, (page) => ({
        items: page!.items.map((notice) => ({ ...notice, removeAt: '2020-02-01' })),
        nextCursor: null,
      }));
    });

    expect(await screen.findByText('Nothing is posted')).toBeOnTheScreen();
  });

  test('the viewer follows the current page', async () => {
    await openAttachment(['First', 'Second']);
    await screen.findByLabelText('Page 1 of 2');

    act(() => device.pdf.viewProps!.onPageChange(2));

    expect(screen.getByLabelText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('a failed download can be retried and then shared', async () => {
    device.downloads.fault = 'interrupted';
    await openAttachment(['First']);
    await screen.findByText('The download did not finish');
    device.downloads.fault = undefined;

    await pressControl('Try again');
    await screen.findByLabelText('Page 1 of 1');
    await pressControl('Share');

    expect(device.downloads.sharedTitles).toEqual(['Decision']);
  });

  test.each([
    [['Three ash trees may be felled.'], 'Three ash trees may be felled.'],
    [['', ''], 'This document is a scan'],
  ])('"Read as text" for pages %j shows "%s"', async (pageTexts, expectedText) => {
    await openAttachment(pageTexts);

    await pressControl('Read as text');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('an attachment that is not a PDF opens in another app', async () => {
    const sourceUrl = 'https://lindenhill.example/form.docx';
    const { id } = await createNotice({ attachments: [{ name: 'Form', sourceUrl }] });
    await renderApp({ path: `notices/${id}` });

    await pressControl(/^Form/, 'link');

    expect(device.links.openedUrls).toEqual([sourceUrl]);
  });
});

describe('magazine', () => {
  test('a downloaded issue opens offline after a restart, even without the cached list', async () => {
    const issue = await createIssue();
    await renderApp({ path: 'magazine' });
    await pressControl(/^Download issue 1\/2027/);
    await screen.findByText('Downloaded');
    setOnline(false);
    await clearCacheStorage();
    await restartApp();

    openPath('magazine');
    await pressControl('Read');

    expect(await screen.findByText(`PDF /permanent/${issue.document.id}.pdf`)).toBeOnTheScreen();
    expect(device.downloads.requestedUrls).toHaveLength(1);
  });

  test('a cancelled download does not count as complete', async () => {
    await createIssue();
    device.downloads.fault = 'stalled';
    await renderApp({ path: 'magazine' });
    await pressControl(/^Download issue/);
    await screen.findByRole('progressbar', { name: 'Downloading', value: { now: 50 } });

    await pressControl(/^Cancel the download/);

    expect(await screen.findByRole('button', { name: /^Download issue/ })).toBeOnTheScreen();
    expect(device.downloads.sizesByUri.size).toBe(0);
  });

  test('removing an issue deletes its file', async () => {
    await createIssue();
    await renderApp({ path: 'magazine' });
    await pressControl(/^Download issue/);

    await pressControl(/^Remove issue 1\/2027/);
    await pressControl('Remove');

    expect(await screen.findByRole('button', { name: /^Download issue/ })).toBeOnTheScreen();
    expect(device.downloads.sizesByUri.size).toBe(0);
  });
});

describe('life situations', () => {
  const GUIDE = {
    category: 'Pets',
    title: 'Register a dog',
    steps: ['Apply'],
    documents: ['ID card'],
  };

  test('a guide and its ticked documents are readable offline after a restart', async () => {
    await runServerCommand('create_situation', GUIDE);
    await renderApp({ path: 'situations' });
    await pressControl('Pets, 1 guide');
    await pressControl('Register a dog');
    await pressControl('ID card', 'checkbox');

    setOnline(false);
    await restartApp();
    openPath('situations');
    await typeText('Search guides', 'dog');
    await pressControl('Register a dog');

    expect(await screen.findByRole('checkbox', { name: 'ID card' })).toBeChecked();
    expect(screen.getByLabelText('Step 1 of 1: Apply')).toBeOnTheScreen();
  });

  test('a guide leads to booking at its department', async () => {
    const { id: departmentId } = await runServerCommand('create_department', { name: 'Finance' });
    await runServerCommand('create_counter', { name: 'Dog fees', departmentId });
    const { id } = await runServerCommand('create_situation', { ...GUIDE, departmentId });
    await renderApp({ path: `situations/${id}` });

    await pressControl('Book a visit');

    expect(await screen.findByText('Dog fees')).toBeOnTheScreen();
  });
});

describe('suggestion', () => {
  test('a retry after a lost response stores one suggestion', async () => {
    await renderApp({ path: 'suggestion' });
    await typeText('Your suggestion', SUGGESTION_TEXT);
    network.setFault(({ method }) => (method === 'POST' ? 'lostResponse' : undefined));
    await pressControl('Send suggestion');
    await screen.findByText(/could not reach the office/);
    network.setFault();
    await screen.findByRole('button', { name: 'Send suggestion', disabled: false });

    await pressControl('Send suggestion');

    expect(await screen.findByText(/has been sent/)).toBeOnTheScreen();
    expect(await listSuggestionTexts()).toEqual([SUGGESTION_TEXT]);
  });

  test('an invalid e-mail shows its error and keeps the text', async () => {
    await renderApp({ path: 'suggestion' });
    await typeText('Your suggestion', SUGGESTION_TEXT);
    await typeText('E-mail (optional)', 'jana@');

    await pressControl('Send suggestion');

    expect(await screen.findByText('Check the e-mail address.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your suggestion')).toHaveDisplayValue(SUGGESTION_TEXT);
  });

  test('the form is disabled offline and says why', async () => {
    await renderApp({ path: 'suggestion' });

    setOnline(false);

    expect(await screen.findByText(/once you are back online/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send suggestion' })).toBeDisabled();
  });
});

test('the Services hub has every link of the specification, with live subtitles', async () => {
  await createNotice({});
  await createIssue();

  await renderApp({ path: 'services' });

  const names = [
    /^Report a fault/,
    /^Appointments/,
    /^Departments/,
    /^Life situations/,
    /^Police officer/,
    /^Suggestion/,
    /SOS/,
    'Notice board, 1 document posted',
    'Magazine, Latest issue: 1/2027',
  ];
  for (const name of names) expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
