import { readFile } from 'node:fs/promises';

import { expect, findAxeViolations, test } from '../support/admin';

const REPORT = {
  category: 'lighting',
  description: 'The lamp by the crossing is dark.',
  lat: 50.08,
  lng: 14.35,
};

test('a report goes from sent to resolved, and the resident sees its timeline', async ({
  runServerCommand,
  openPreview,
  signInAs,
}) => {
  await runServerCommand('create_department', { name: 'Roads department' });
  await runServerCommand('create_reply_template', { title: 'Fixed', text: 'It shines again.' });
  const phone = await openPreview({ path: 'report-fault' });
  await phone.getByRole('radio', { name: 'Lighting' }).click();
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Choose from the gallery' }).click();
  const photo = { name: 'lamp.png', mimeType: 'image/png', buffer: await phone.screenshot() };
  await (await fileChooser).setFiles(photo);
  await expect(phone.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await phone.getByRole('button', { name: 'Use my location' }).click();
  await phone.getByRole('textbox', { name: 'What is wrong?' }).fill(REPORT.description);
  await phone.getByRole('button', { name: 'Send report' }).click();
  await expect(phone.getByRole('heading', { name: 'Report sent' })).toBeVisible();

  const office = await signInAs('clerk', '/reports');
  const panel = office.getByRole('region', { name: 'Details' });
  await expect(panel.getByRole('img', { name: /^Photo 1/ })).toBeVisible();
  expect(await findAxeViolations(office)).toEqual([]);
  await panel.getByLabel('Department').selectOption('Roads department');
  await panel.getByRole('button', { name: 'Accept and notify' }).click();
  await expect(panel.getByRole('button', { name: 'Start work and notify' })).toBeEnabled();
  await panel.getByLabel('Note to the resident').fill('The crew comes on Thursday.');
  await panel.getByRole('button', { name: 'Start work and notify' }).click();
  await expect(panel.getByRole('button', { name: 'Resolve and notify' })).toBeEnabled();
  await panel.getByLabel('Reply template').selectOption('Fixed');
  await panel.getByRole('button', { name: 'Resolve and notify' }).click();
  await expect(panel.getByRole('listitem')).toHaveCount(4);

  await phone.getByRole('button', { name: 'See progress' }).click();
  await expect(phone.getByLabel(/^Accepted, .*Roads department$/)).toBeVisible();
  await expect(phone.getByLabel(/^In progress, .*The crew comes on Thursday\.$/)).toBeVisible();
  await expect(phone.getByLabel(/^Resolved, .*It shines again\.$/)).toBeVisible();
});

test('a possible duplicate is merged and leaves the queue', async ({
  runServerCommand,
  signInAs,
}) => {
  const original = await runServerCommand('create_report', REPORT);
  await runServerCommand('create_report', { ...REPORT, lat: 50.0802 });
  const page = await signInAs('editor', '/reports');

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();

  await expect(page.getByText(`Merged into ${original.id}`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New 1' })).toBeVisible();
});

test('ticked reports are rejected as spam', async ({ runServerCommand, signInAs }) => {
  const spamReports = [
    await runServerCommand('create_report', REPORT),
    await runServerCommand('create_report', REPORT),
  ];
  await runServerCommand('create_report', REPORT);
  const page = await signInAs('clerk', '/reports');

  await page.getByRole('button', { name: 'Select spam' }).click();
  for (const { id } of spamReports) await page.getByLabel(`Select report ${id}`).check();
  await page.getByRole('button', { name: 'Reject as spam' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reject as spam' }).click();

  await expect(page.getByRole('button', { name: 'New 1' })).toBeVisible();
});

test('the export holds the reports that the search found', async ({
  runServerCommand,
  signInAs,
}) => {
  await runServerCommand('create_report', REPORT);
  await runServerCommand('create_report', { ...REPORT, description: 'A bench in Bělohorská' });
  const page = await signInAs('clerk', '/reports');
  await page.getByRole('searchbox', { name: 'Search reports' }).fill('belohorska');
  await expect(page.getByRole('button', { name: 'New 2', pressed: false })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export' }).click();

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringContaining('A bench in Bělohorská')]);
});

test.describe('with a controlled clock', () => {
  test.use({ reusesPage: false });

  test('a new report appears in the open queue', async ({ runServerCommand, signInAs }) => {
    const page = await signInAs('clerk');
    await page.clock.install();
    await page.getByRole('link', { name: 'Fault reports' }).click();
    await expect(page.getByRole('heading', { name: 'No reports' })).toBeVisible();
    await runServerCommand('create_report', REPORT);

    await page.clock.fastForward('01:00');

    await expect(page.getByRole('listitem').filter({ hasText: REPORT.description })).toBeVisible();
  });
});

test('markup in a report is shown as text', async ({ runServerCommand, signInAs }) => {
  const description = '<script>throw new Error("executed")</script>';
  await runServerCommand('create_report', { ...REPORT, description });

  const page = await signInAs('clerk', '/reports');

  await expect(page.getByText(description)).toHaveCount(2);
});

test('a typed note is kept while another report is open', async ({
  runServerCommand,
  signInAs,
}) => {
  await runServerCommand('create_report', { ...REPORT, address: 'Školní 3' });
  await runServerCommand('create_report', { ...REPORT, address: 'Lipová 14' });
  const page = await signInAs('clerk', '/reports');
  const note = page.getByLabel('Note to the resident');
  await note.fill('Half a sentence');

  await page.getByRole('button', { name: 'Lighting · Školní 3' }).click();
  await expect(note).toHaveValue('');
  await page.getByRole('button', { name: 'Lighting · Lipová 14' }).click();

  await expect(note).toHaveValue('Half a sentence');
});
