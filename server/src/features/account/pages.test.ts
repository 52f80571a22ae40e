import { createUser, readMailedCode } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { setUpBrowser } from '../../../../test/web/browser';

const server = setUpTestServer();
const browser = setUpBrowser();

async function requestCode(email: string) {
  const page = await browser.openPage(`${server.url}/account-deletion`);
  await page.getByLabel('Email address of your account').fill(email);
  await page.getByRole('button', { name: 'Send a confirmation code' }).click();
  await page.waitForLoadState();
  return page;
}

async function submitCode(page, code: string) {
  await page.getByLabel('Confirmation code').fill(code);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

function postConfirmation(fields: Record<string, string>): Promise<Response> {
  return fetch(`${server.url}/account-deletion/confirmation`, { method: 'POST', body: new URLSearchParams(fields) });
}

test('the emailed code deletes the account', async () => {
  const user = await createUser(server);
  const page = await requestCode(user.email);

  await submitCode(page, await readMailedCode(server));

  expect(await page.getByRole('status').textContent()).toBe('Your account has been deleted.');
  await expect(user.client.account.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test('a wrong code keeps the account', async () => {
  const user = await createUser(server);
  const page = await requestCode(user.email);
  const wrongCode = (await readMailedCode(server)) === '000000' ? '111111' : '000000';

  await submitCode(page, wrongCode);

  expect(await page.getByRole('alert').textContent()).toBe('This code is wrong or has expired.');
  expect(await user.client.account.get()).toMatchObject({ id: user.id });
});

test('does not reveal whether an address has an account', async () => {
  const user = await createUser(server);

  const knownAddressPage = await requestCode(user.email);
  const unknownAddressPage = await requestCode('nobody@example.com');

  expect(await unknownAddressPage.innerText('main')).toBe(await knownAddressPage.innerText('main'));
});

test('keeps an invalid address in its field, as text', async () => {
  const page = await requestCode('"><b>oops');

  expect(await page.getByRole('alert').textContent()).toBe('Enter an email address.');
  expect(await page.getByLabel('Email address of your account').inputValue()).toBe('"><b>oops');
});

test('a sign-in code cannot delete the account', async () => {
  const user = await createUser(server);
  const { challengeId } = await server.client.auth.requestSignInCode({ email: user.email, locale: 'en' });

  const response = await postConfirmation({ challengeId, code: await readMailedCode(server) });

  expect(response.status).toBe(400);
});

test('answers 400 for a confirmation without fields', async () => {
  expect((await postConfirmation({})).status).toBe(400);
});
