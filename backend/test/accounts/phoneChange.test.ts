import { expect, it } from 'vitest';
import {
  createMember,
  createOwner,
  generatePhone,
  requestCode,
  signIn,
} from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function changePhone(user, phone) {
  return user.post('/me/phone', { phone, code: await requestCode(server, phone) });
}

async function getMemberAfterSignIn(phone) {
  return (await (await signIn(server, phone)).get('/me')).body.member;
}

it('moves the membership to the new number', async () => {
  const [owner, phone] = [await createOwner(server), generatePhone()];

  await changePhone(owner, phone);

  expect(await getMemberAfterSignIn(phone)).toMatchObject({ id: owner.memberId, phone });
});

it('gives the next holder of the old number nothing', async () => {
  const owner = await createOwner(server);

  await changePhone(owner, generatePhone());

  expect(await getMemberAfterSignIn(owner.phone)).toBeNull();
});

it('answers a wrong code alike for a number with an account and one without', async () => {
  const [user, otherOwner] = [await signIn(server), await createOwner(server)];
  const errorCodes = [];

  for (const phone of [otherOwner.phone, generatePhone()]) {
    const code = (await requestCode(server, phone)) === '000000' ? '111111' : '000000';
    errorCodes.push((await user.post('/me/phone', { phone, code })).body.code);
  }

  expect(errorCodes).toEqual(['CODE_INVALID', 'CODE_INVALID']);
});

it("refuses another member's number", async () => {
  const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];

  const { body } = await changePhone(owner, otherOwner.phone);

  expect(body).toMatchObject({ status: 409, code: 'PHONE_IN_USE' });
});

it('takes a number that has signed in but never joined a business', async () => {
  const [owner, { phone }] = [await createOwner(server), await signIn(server)];

  await changePhone(owner, phone);

  expect(await getMemberAfterSignIn(phone)).toMatchObject({ id: owner.memberId });
});

it("withdraws the business's invitation to the new number", async () => {
  const [owner, phone] = [await createOwner(server), generatePhone()];
  const staff = await createMember(owner);
  await owner.post('/members', { phone, role: 'staff' });

  await changePhone(staff, phone);

  expect((await owner.get('/members')).body.items).toMatchObject([
    { id: owner.memberId },
    { id: staff.memberId, phone },
  ]);
});
