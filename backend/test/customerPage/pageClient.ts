import { randomUUID } from 'node:crypto';
import type { MemberClient } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';

export const BROWSER_AGENT =
  'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile Safari/537.36';

/** The text of the section with this `id`, with one space in place of each run of tags. */
export function getSectionText(html: string, id: string): string {
  const section = new RegExp(`<section id="${id}".*?</section>`, 's').exec(html)?.[0] ?? '';
  return section.replace(/(<[^>]*>|\s)+/g, ' ').trim();
}

/** Uses the customer's current link, without signing in. */
export async function createPageClient(member: MemberClient, customerId: string) {
  const { url } = (await member.get(`/customers/${customerId}/link`).expect(200)).body;
  const path = new URL(url).pathname;
  const client = createApiClient(member.server);
  const openPage = (query = {}) => client.get(path, query).set('User-Agent', BROWSER_AGENT);
  return {
    url,
    path,
    openPage,
    readSection: async (id: string, query = {}) =>
      getSectionText((await openPage(query).expect(200)).text, id),
    openBill: (invoiceId: string) => client.get(`${path}/bills/${invoiceId}`),
    submitForm: (values: Record<string, string>) =>
      client
        .post(path)
        .type('form')
        .send({ nonce: randomUUID(), ...values }),
  };
}
