import { expect, findAxeViolations, test } from '../support/admin';

const CENTER = { lat: 50.0835, lng: 14.352 };

test.beforeEach(({ runServerCommand }) => runServerCommand('update_district', CENTER));

test('an approved place appears on the map', async ({ openPreview, signInAs }) => {
  const app = await openPreview({ path: 'share-place' });
  await app.getByLabel('Name of the place').fill('Old well');
  await app.getByLabel('What makes it interesting?').fill('Behind the mill.');
  await app.getByRole('button', { name: 'Pick on the map' }).click();
  await app.getByRole('button', { name: 'Use this position' }).click();
  await app.getByRole('button', { name: 'Send for approval' }).click();
  await expect(app.getByLabel(/^Old well, Pending/)).toBeVisible();

  const office = await signInAs('editor', '/shared-places');
  await office.getByRole('button', { name: 'Old well' }).click();
  await office.getByRole('button', { name: 'Approve and publish' }).click();
  await expect(office.getByText('The place is on the map')).toBeVisible();

  const map = await openPreview({ path: 'map', settings: { installId: crypto.randomUUID() } });
  await map.getByRole('button', { name: 'Old well, Interesting place' }).click();
  await expect(map.getByText('Behind the mill.')).toBeInViewport();
});

test('a rejection needs a reason, which its author then reads', async ({
  openPreview,
  runServerCommand,
  signInAs,
}) => {
  await runServerCommand('create_shared_place', { name: 'Rose garden', ...CENTER });
  const office = await signInAs('editor', '/shared-places');
  await office.getByRole('button', { name: 'Rose garden' }).click();
  await expect(office.getByRole('img', { name: 'Rose garden' })).toBeVisible();
  expect(await findAxeViolations(office)).toEqual([]);

  await office.getByRole('button', { name: 'Reject', exact: true }).click();
  await office.getByRole('button', { name: 'Reject and notify' }).click();
  await expect(office.getByText('Fill in this field.')).toBeVisible();
  await office.getByLabel('Reason').fill('It is private.');
  await office.getByRole('button', { name: 'Reject and notify' }).click();
  await expect(office.getByText('The place is rejected')).toBeVisible();

  const app = await openPreview({ path: 'my-places' });
  await expect(app.getByText('Reason: It is private.')).toBeVisible();
});

test('a container placed by a click on the map is listed in the app in district time', async ({
  openPreview,
  signInAs,
}) => {
  const office = await signInAs('editor', '/places');
  await office.getByRole('link', { name: 'Add container' }).click();

  await office.getByLabel('Name').fill('Lipová');
  await office.getByRole('group', { name: 'Position on the map' }).click();
  await office.getByLabel('In place from').fill('2100-05-14T14:00');
  await office.getByLabel('In place until').fill('2100-05-14T18:00');
  await expect(office.getByLabel('Latitude')).toHaveValue(/^50\.08/);
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByRole('link', { name: 'Lipová' })).toBeVisible();

  const app = await openPreview({ path: 'containers' });
  await expect(app.getByText(/^14:00–18:00/)).toBeVisible();
});

test('Enter on the focused map picks its centre', async ({ signInAs }) => {
  const office = await signInAs('editor', '/places/new');

  await office.locator('.leaflet-container').press('Enter');

  await expect(office.getByLabel('Longitude')).toHaveValue(/^14\.35/);
});

test('places at one coordinate open from a menu, with markup shown as text', async ({
  runServerCommand,
  signInAs,
}) => {
  const names = ['Clinic', '<script>alert(1)</script>'];
  const places = names.map((name) => ({ type: 'barrier_free', name, ...CENTER }));
  await runServerCommand('create_places', { places });
  const office = await signInAs('editor', '/places');

  await office.getByRole('button', { name: 'Items here: 2' }).click();
  await office.getByRole('menuitem', { name: '<script>alert(1)</script>' }).click();

  await expect(office.getByLabel('Name')).toHaveValue('<script>alert(1)</script>');
});
