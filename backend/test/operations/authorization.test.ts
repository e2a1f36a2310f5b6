import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { members, sessions } from '../../src/db/schema/accounts.ts';
import { OUTBOX_ENTITIES } from '../../src/domain/entities.ts';
import { addPrerequisites, PERMISSIONS, revokePermission } from '../../src/domain/permissions.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { takeSnapshot } from './databaseSnapshot.ts';
import { ENDPOINT_SAMPLES } from './endpointSamples.ts';
import { ITEM_SAMPLES, OUTBOX_SAMPLES } from './outboxSamples.ts';
import { createPopulatedBusiness } from './populatedBusiness.ts';
import { getOperationId, sendRequest } from './sampleRequest.ts';

const SAMPLES = [...ENDPOINT_SAMPLES, ...OUTBOX_SAMPLES];
const SIGNED_IN_SAMPLES = SAMPLES.filter(({ access }) => access !== 'public');
const MEMBER_SAMPLES = SIGNED_IN_SAMPLES.filter(({ access }) => access !== 'user');
const FLAG_SAMPLES = MEMBER_SAMPLES.filter(({ access }) => access !== 'owner');
const FLAGS_WITHOUT_BILLING = revokePermission(PERMISSIONS, 'view_billing');

/** The ids that a member on the other route may know. Every other id belongs to the hidden route. */
const SHARED_ID_KEYS = [
  'businessId',
  'memberId',
  'otherRouteId',
  'otherCustomerId',
  'productId',
  'stockMovementId',
  'supplierId',
  'alertId',
];
/** A refused outbox item still leaves its result, and a mark or payment goes to Needs review. */
const REFUSAL_TABLES = ['outbox_results', 'review_items'];

const server = setUpTestServer();
let business;
let otherBusiness;
let snapshot;

beforeAll(async () => {
  business = await createPopulatedBusiness(server, {
    name: 'Zubeida Merchant',
    pricePaise: 7_654_321,
    paymentPaise: 1_234_567,
  });
  otherBusiness = await createPopulatedBusiness(server, {
    name: 'Lata Kale',
    pricePaise: 5000,
    paymentPaise: 1000,
  });
  await server.database.update(sessions).set({ codeEnteredAt: new Date('2100-01-01') });
  snapshot = await takeSnapshot(server.database);
});

afterEach(async () => {
  if ((await snapshot.listChangedRows()).length > 0) await snapshot.restore();
});

/** Returns the staff member's client. By default they have every flag and both routes. */
async function configureMember(changes) {
  const { member, ids } = business;
  await server.database
    .update(members)
    .set({ perms: PERMISSIONS, routeIds: [ids.routeId, ids.otherRouteId], ...changes })
    .where(eq(members.id, member.memberId));
  return member;
}

function sendSample(client, sample, ids = business.ids) {
  return sendRequest(client, sample, sample.build?.(ids));
}

function listUsedIdKeys(sample) {
  const requestText = JSON.stringify(sample.build?.(business.ids) ?? {});
  return Object.keys(business.ids).filter((key) => requestText.includes(business.ids[key]));
}

/** The business's secrets and `idKeys` ids in a response. An error may repeat an id that was sent. */
function listLeaks(outcome, idKeys) {
  const ids = outcome.code ? [] : idKeys.map((key) => business.ids[key]);
  return [...Object.values(business.secrets), ...ids].filter((value) =>
    outcome.content.includes(value),
  );
}

async function listChangedRowsWithIds(idKeys, ignoredTables = []) {
  const rows = await snapshot.listChangedRows();
  return rows.filter(
    ({ tableName, json }) =>
      !ignoredTables.includes(tableName) && idKeys.some((key) => json.includes(business.ids[key])),
  );
}

describe('the table of samples', () => {
  const { paths } = JSON.parse(
    readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
  );
  const operations = Object.values(paths).flatMap(Object.values);

  it('has a row for every operation in openapi.json', () => {
    expect(new Set(SAMPLES.map(getOperationId))).toEqual(
      new Set(operations.map(({ operationId }) => operationId)),
    );
  });

  it('has a row for every outbox entity', () => {
    expect(new Set(ITEM_SAMPLES.map(({ entity }) => entity))).toEqual(new Set(OUTBOX_ENTITIES));
  });
});

describe('a caller with exactly the stated access', () => {
  it.each(SIGNED_IN_SAMPLES)('may $title', async (sample) => {
    const client = Array.isArray(sample.access)
      ? await configureMember({ perms: addPrerequisites(sample.access) })
      : { user: business.invitee, owner: business.owner }[sample.access];
    await sample.prepare?.(business.invitee, business.ids);

    const { status, content } = await sendSample(client, sample);

    expect(status, content).toBeLessThan(300);
  });
});

describe('a caller without a token', () => {
  it.each(SIGNED_IN_SAMPLES)('is refused $title', async (sample) => {
    expect(await sendSample(createApiClient(server), sample)).toMatchObject({
      status: 401,
      code: 'UNAUTHENTICATED',
    });
  });
});

describe('a removed member', () => {
  it.each(MEMBER_SAMPLES)('is refused $title', async (sample) => {
    const member = await configureMember({ status: 'removed', removedAt: server.clock.getNow() });

    expect(await sendSample(member, sample)).toMatchObject({ status: 403, code: 'MEMBER_REMOVED' });
    expect(await listChangedRowsWithIds(['customerId', 'productId'], REFUSAL_TABLES)).toEqual([]);
  });
});

describe('a member with every other flag', () => {
  const cases = FLAG_SAMPLES.flatMap((sample) =>
    sample.access.map((flag) => ({ ...sample, flag })),
  );

  it.each(cases)('is refused $title without $flag', async (sample) => {
    const withheldFlags = [sample.flag, ...(sample.alternativeFlags ?? [])];
    const member = await configureMember({
      perms: PERMISSIONS.filter((flag) => !withheldFlags.includes(flag)),
    });

    expect(await sendSample(member, sample)).toMatchObject({ status: 403 });
  });

  it.each(FLAG_SAMPLES)('receives no amount from $title without view_dues', async (sample) => {
    const member = await configureMember({
      perms: revokePermission(FLAGS_WITHOUT_BILLING, 'view_dues'),
    });

    const { content } = await sendSample(member, sample);

    expect(content).not.toMatch(
      new RegExp(
        `${business.secrets.pricePaise}|${business.secrets.paymentPaise}|"(balance|deposit|price)Paise":-?\\d`,
      ),
    );
  });

  it.each(FLAG_SAMPLES)(
    "receives no customer's link from $title without view_billing",
    async (sample) => {
      const member = await configureMember({ perms: FLAGS_WITHOUT_BILLING });

      expect((await sendSample(member, sample)).content).not.toMatch(/\/c\/[\w-]{44}/);
    },
  );

  it.each(FLAG_SAMPLES)('receives only dues from $title without view_billing', async (sample) => {
    const member = await configureMember({ perms: FLAGS_WITHOUT_BILLING });

    const { content } = await sendSample(member, sample);

    expect(content).not.toMatch(
      new RegExp(`${business.secrets.pricePaise}|${business.secrets.paymentPaise}`),
    );
    expect(content).not.toMatch(
      /"(deposit|price|unitPrice|unbilled|subtotal|monthlyCharge|debit)Paise":-?\d/,
    );
  });
});

describe('a manager with every flag', () => {
  it.each(MEMBER_SAMPLES.filter(({ access }) => access === 'owner'))(
    'is refused $title',
    async (sample) => {
      const manager = await configureMember({ role: 'manager' });

      expect(await sendSample(manager, sample)).toMatchObject({ status: 403, code: 'FORBIDDEN' });
    },
  );
});

describe('staff on another route, with every flag that allows that', () => {
  function configureOffRouteMember() {
    return configureMember({
      perms: revokePermission(PERMISSIONS, 'view_all_routes'),
      routeIds: [business.ids.otherRouteId],
    });
  }

  function listHiddenIdKeys(idKeys = Object.keys(business.ids)) {
    return idKeys.filter((key) => !SHARED_ID_KEYS.includes(key));
  }

  it.each(FLAG_SAMPLES)('cannot reach the route through $title', async (sample) => {
    const outcome = await sendSample(await configureOffRouteMember(), sample);

    const mustBeRefused =
      listHiddenIdKeys(listUsedIdKeys(sample)).length > 0 && !sample.ignoresUnknownIds;
    expect(outcome.status).toBeOneOf(mustBeRefused ? [403, 404] : [200, 204, 403, 404]);
    expect(listLeaks(outcome, listHiddenIdKeys())).toEqual([]);
    expect(await listChangedRowsWithIds(listHiddenIdKeys(), REFUSAL_TABLES)).toEqual([]);
  });

  it.each(FLAG_SAMPLES)(
    'cannot reach it through ids nested under their own customer in $title',
    async (sample) => {
      const ids = { ...business.ids, customerId: business.ids.otherCustomerId };

      const outcome = await sendSample(await configureOffRouteMember(), sample, ids);

      expect(outcome.status).toBeLessThan(500);
      expect(listLeaks(outcome, listHiddenIdKeys())).toEqual([]);
      expect(await listChangedRowsWithIds(listHiddenIdKeys(), REFUSAL_TABLES)).toEqual([]);
    },
  );
});

describe('the owner of another business', () => {
  async function expectNoAccess(sample, ids) {
    const idKeys = Object.keys(business.ids);

    const outcome = await sendSample(otherBusiness.owner, sample, ids);

    const mustBeRefused = listUsedIdKeys(sample).length > 0 && !sample.ignoresUnknownIds;
    expect(outcome.status, outcome.content).toBeGreaterThanOrEqual(mustBeRefused ? 400 : 200);
    expect(outcome.status).toBeLessThan(500);
    expect(listLeaks(outcome, idKeys)).toEqual([]);
    expect(await listChangedRowsWithIds(idKeys, ['outbox_results'])).toEqual([]);
  }

  it.each(SIGNED_IN_SAMPLES)('cannot reach the business through $title', (sample) =>
    expectNoAccess(sample, business.ids),
  );

  it.each(MEMBER_SAMPLES.filter(({ build }) => build?.length))(
    'cannot reach it through any one id of $title',
    async (sample) => {
      for (const key of listUsedIdKeys(sample)) {
        await expectNoAccess(sample, { ...otherBusiness.ids, [key]: business.ids[key] });
      }
    },
  );
});

it('deletes every row of a deleted business, and none of another', async () => {
  const listRowsOf = (rows, { ids }) => rows.filter(({ json }) => json.includes(ids.businessId));

  await business.owner.delete(`/businesses/${business.ids.businessId}`).expect(204);

  expect(listRowsOf((await takeSnapshot(server.database)).rows, business)).toEqual([]);
  expect(listRowsOf(await snapshot.listChangedRows(), otherBusiness)).toEqual([]);
});
