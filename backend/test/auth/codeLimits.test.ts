import { like } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/accounts.ts';
import { getClientNetwork } from '../../src/http/rateLimit.ts';
import { generatePhone } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

const VENDOR_ADDRESS = '198.51.100.1';
const STRANGER_ADDRESS = '203.0.113.1';

// An empty setting takes its production default.
const server = setUpTestServer({
  environment: {
    TRUSTED_PROXY_COUNT: '1',
    CODE_REQUESTS_PER_PHONE_PER_HOUR: '',
    CODE_REQUESTS_PER_IP_PER_HOUR: '',
    CODE_REQUESTS_PER_DAY: '100',
  },
});

beforeEach(async () => {
  await server.database.delete(rateLimits);
});

function requestCodeFrom(address, phone = generatePhone()) {
  return createApiClient(server)
    .post('/auth/request-code', { phone })
    .set('X-Forwarded-For', address);
}

function verifyCodeFrom(address, phone, code = server.codeSender.getLastCode(phone)) {
  return createApiClient(server)
    .post('/auth/verify', { phone, code })
    .set('X-Forwarded-For', address);
}

async function countAccepted(requestCount, sendRequest) {
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index += 1) {
    if ((await sendRequest(index)).ok) acceptedCount += 1;
  }
  return acceptedCount;
}

async function startVendorSignIn() {
  const phone = generatePhone();
  await requestCodeFrom(VENDOR_ADDRESS, phone).expect(204);
  const code = server.codeSender.getLastCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::/64'],
  ['2001:0DB8:1:3::1', '2001:db8:1:3::/64'],
  ['2001:db8:1:3::1%eth0', '2001:db8:1:3::/64'],
  ['not an address', 'unknown'],
])('counts the address %s as %s', (ipAddress, expectedNetwork) => {
  expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
});

describe('a vendor', () => {
  it("gets a code after a stranger's requests for their phone", async () => {
    const phone = generatePhone();
    expect(await countAccepted(20, () => requestCodeFrom(STRANGER_ADDRESS, phone))).toBe(5);

    await requestCodeFrom(VENDOR_ADDRESS, phone).expect(204);
  });

  it('keeps their code when a stranger requests another', async () => {
    const { phone, code } = await startVendorSignIn();

    await requestCodeFrom(STRANGER_ADDRESS, phone).expect(204);

    await verifyCodeFrom(VENDOR_ADDRESS, phone, code).expect(200);
  });

  it("keeps their attempts after a stranger's wrong codes", async () => {
    const { phone, code, wrongCode } = await startVendorSignIn();

    await countAccepted(12, () => verifyCodeFrom(STRANGER_ADDRESS, phone, wrongCode));

    await verifyCodeFrom(VENDOR_ADDRESS, phone, code).expect(200);
  });

  it('can enter the code after their address has changed', async () => {
    const { phone, code } = await startVendorSignIn();

    await verifyCodeFrom('198.51.100.2', phone, code).expect(200);
  });

  it("shares a carrier's address with more users than its hourly limit", async () => {
    const signInCount = await countAccepted(35, async () =>
      verifyCodeFrom(VENDOR_ADDRESS, (await startVendorSignIn()).phone),
    );

    expect(signInCount).toBe(35);
  });
});

it('allows all other addresses five attempts at a code together', async () => {
  const { phone, code, wrongCode } = await startVendorSignIn();

  await countAccepted(5, (index) => verifyCodeFrom(`203.0.113.${index}`, phone, wrongCode));

  await verifyCodeFrom('203.0.113.99', phone, code).expect(429);
});

it('sends 30 unused codes an hour for a whole IPv6 /64', async () => {
  expect(await countAccepted(33, (index) => requestCodeFrom(`2001:db8:1:2::${index}`))).toBe(30);
});

it('sends 90 unused codes a day for one address', async () => {
  const sentCount = await countAccepted(93, async () => {
    await server.database.delete(rateLimits).where(like(rateLimits.key, 'networkHour:%'));
    return requestCodeFrom(STRANGER_ADDRESS);
  });

  expect(sentCount).toBe(90);
});

describe('CODE_REQUESTS_PER_DAY', () => {
  it('caps the codes of all addresses, and logs a refusal', async () => {
    expect(await countAccepted(102, (index) => requestCodeFrom(`203.0.113.${index}`))).toBe(100);
    expect(server.logLines.join()).toContain('CODE_REQUESTS_PER_DAY refused');
  });

  it('is not used up by refused requests', async () => {
    await countAccepted(105, () => requestCodeFrom(STRANGER_ADDRESS));

    await requestCodeFrom(VENDOR_ADDRESS).expect(204);
  });
});
