import { expect, findAxeViolations, STAFF_PASSWORD, submitSignIn, test } from '../support/admin';

const NEW_PASSWORD = 'chestnuts fall in October';
const CLERK = { name: 'Karel Beneš', email: 'karel@lindenhill.example', role: 'clerk' };

test('a wrong password is refused with a message', async ({ openAdminPage }) => {
  const page = await openAdminPage();
  await page.goto('/');

  await submitSignIn(page, CLERK.email, 'incorrect');

  await expect(page.getByRole('alert')).toHaveText('The e-mail address or password is not right.');
  expect(await findAxeViolations(page)).toEqual([]);
});

test('an invitation link sets the password and signs in', async ({
  openAdminPage,
  runServerCommand,
}) => {
  const { id } = await runServerCommand('create_staff_member', CLERK);
  const token = await runServerCommand<string>('issue_password_token', { staffId: id });
  const page = await openAdminPage();
  await page.goto(`/set-password#${token}`);

  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('the server’s field error appears beside its field', async ({
  signInAs,
  runServerCommand,
}) => {
  await runServerCommand('create_staff_member', CLERK);
  const page = await signInAs('administrator', '/staff/new');
  const emailInput = page.getByRole('textbox', { name: 'E-mail' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Karla Benešová');
  await emailInput.fill(CLERK.email);

  await page.getByRole('button', { name: 'Send the invitation' }).click();

  await expect(emailInput).toHaveAccessibleDescription(/already exists/);
});

test('a form keeps its text when the session ends', async ({ signInAs, runServerCommand }) => {
  const page = await signInAs('editor', '/news/new');
  await page.getByLabel('Title').fill('The library reopens');
  await runServerCommand('end_staff_sessions');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByLabel('Password', { exact: true }).fill(STAFF_PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('link', { name: 'The library reopens' })).toBeVisible();
});

test('a changed password works after signing out', async ({ signInAs }) => {
  const page = await signInAs('clerk');
  const accountButton = page.getByRole('button', { name: 'Jana Veselá' });
  await accountButton.click();
  await page.getByRole('menuitem', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(STAFF_PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();
  await accountButton.click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await submitSignIn(page, 'clerk1@lindenhill.example', NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a clerk is not offered the editors’ pages', async ({ signInAs }) => {
  const page = await signInAs('clerk', '/news');

  await expect(page.getByText('Your role does not include this page')).toBeVisible();
  await expect(page.getByRole('link', { name: 'News', exact: true })).toHaveCount(0);
});

test('Czech applies to the server’s messages too', async ({ openAdminPage }) => {
  const page = await openAdminPage();
  await page.goto('/');
  await page.getByRole('button', { name: 'Čeština' }).click();

  await page.getByLabel('E-mail').fill(CLERK.email);
  await page.getByLabel('Heslo').fill('incorrect');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText('E-mail nebo heslo nesouhlasí.');
});
