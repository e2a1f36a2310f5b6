import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { findUserId } from '../../src/modules/identity/accountRepository.ts';
import { createMember, createOwner, generatePhone, signIn } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer({
  environment: {
    OPERATOR_NAME: 'Kale & Sons',
    OPERATOR_EMAIL: 'help@kale.example',
    OPERATOR_PHONE: '+91-98220-12345',
  },
});

function submitForm(fields) {
  return supertest(server.url).post('/delete-account').type('form').send(fields);
}

/** Returns the page after the code, and the token in its form. */
async function enterCode(phone) {
  await submitForm({ step: 'phone', phone }).expect(200);
  const code = server.codeSender.getLastCode(phone);
  const { text } = await submitForm({ step: 'code', phone, code }).expect(200);
  return { text, token: text.match(/name="token" value="([^"]+)"/)?.[1] };
}

function confirmDeletion({ token }) {
  return submitForm({ step: 'confirmation', token });
}

it.each([
  ['/privacy', 'Privacy policy'],
  ['/privacy?lang=hi', 'गोपनीयता नीति'],
  ['/privacy?lang=mr', 'गोपनीयता धोरण'],
  ['/delete-account', 'Delete your account'],
  ['/delete-account?lang=hi', 'अपना खाता हटाएँ'],
  ['/delete-account?lang=mr', 'तुमचे खाते हटवा'],
])("serves %s with the operator's contact", async (path, expectedTitle) => {
  const { text } = await supertest(server.url).get(path).expect(200).expect('Content-Type', /html/);

  expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  expect(text).toMatch(/Kale &amp; Sons.*mailto:help@kale.example.*tel:\+91-98220-12345/);
});

it('serves each font that a page names', async () => {
  const { text } = await supertest(server.url).get('/privacy');
  const paths = text.match(/\/fonts\/[\w.-]+/g);

  const responses = await Promise.all(paths.map((path) => supertest(server.url).head(path)));

  expect(responses.map(({ type }) => type)).toEqual(['font/ttf', 'font/ttf']);
});

describe('/delete-account', () => {
  it("names an owner's business as text, and deletes nothing before the confirmation", async () => {
    const owner = await createOwner(server, { name: '<b>Gokul' });

    const { text } = await enterCode(owner.phone);

    expect(text).toContain('This also deletes &lt;b>Gokul');
    await owner.get('/sync').expect(200);
  });

  it('deletes an owner with their business', async () => {
    const owner = await createOwner(server);
    const staff = await createMember(owner);

    await confirmDeletion(await enterCode(owner.phone)).expect(200, /Your account is deleted/);

    await owner.get('/me').expect(401);
    expect((await staff.get('/me')).body.business).toBeNull();
  });

  it('deletes a member and keeps the business', async () => {
    const owner = await createOwner(server);
    const staff = await createMember(owner);

    await confirmDeletion(await enterCode(staff.phone)).expect(200);

    expect((await owner.get('/members')).body.items).toMatchObject([{ id: owner.memberId }]);
  });

  it('keeps a business that the confirmation did not warn about', async () => {
    const owner = await createOwner(server);
    const staff = await createMember(owner);
    const confirmation = await enterCode(staff.phone);
    await owner.post(`/members/${staff.memberId}/make-owner`);

    await confirmDeletion(confirmation).expect(422);

    await staff.get('/sync').expect(200);
  });

  it('answers a repeated confirmation alike', async () => {
    const confirmation = await enterCode((await createOwner(server)).phone);
    await confirmDeletion(confirmation);

    await confirmDeletion(confirmation).expect(200, /Your account is deleted/);
  });

  it('creates no account for an unknown number', async () => {
    const phone = generatePhone();

    expect((await enterCode(phone)).text).toContain('This number has no Pheri account');
    expect(await findUserId(server.database, phone)).toBeUndefined();
  });

  it('keeps a mistyped number in its field', async () => {
    await submitForm({ step: 'phone', phone: '98"22' }).expect(
      422,
      /value="98&quot;22".*Enter a 10-digit/,
    );
  });

  it('asks again after a wrong code', async () => {
    const { phone } = await signIn(server);
    await submitForm({ step: 'phone', phone });
    const code = server.codeSender.getLastCode(phone) === '000000' ? '111111' : '000000';

    await submitForm({ step: 'code', phone, code }).expect(
      422,
      /name="code".*That code is not right/,
    );
  });

  it('refuses a confirmation 10 minutes after the code', async () => {
    const user = await signIn(server);
    const confirmation = await enterCode(user.phone);
    server.clock.setDate('2026-11-01', '06:10');

    await confirmDeletion(confirmation).expect(422);

    await user.get('/me').expect(200);
  });

  it('refuses an access token as the confirmation', async () => {
    await confirmDeletion({ token: (await signIn(server)).accessToken }).expect(422);
  });
});
