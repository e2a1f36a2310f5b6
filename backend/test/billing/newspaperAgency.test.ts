import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOwner } from '../support/accounts.ts';
import { finalizeDrafts } from '../support/billing.ts';
import { createRoute } from '../support/factories.ts';
import { applyItems } from '../support/outbox.ts';
import { buildCsv, uploadFile } from '../support/spreadsheets.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const DELIVERY_CHARGE_PAISE = 2000;
const PRESS_HOLIDAY = '2026-11-09';
const ISSUE_DATES = ['2026-11-12', '2026-12-04', '2026-12-29'];
const MAGAZINE_RUPEES = 60;

/** With the magazine, 25 titles. Every other paper has a monthly rate. */
const PAPERS = Array.from({ length: 24 }, (_, index) => ({
  name: `Paper ${String.fromCharCode(65 + index)}`,
  rupees: 4 + (index % 5),
  sundayRupees: 9,
  monthlyRupees: index % 2 === 0 ? 151 + 4 * index : null,
}));

const HOMES = Array.from({ length: 600 }, (_, index) => ({
  name: `Home ${index}`,
  paper: PAPERS[index % 24],
  quantity: index % 17 === 0 ? 2 : 1,
  startDate: index % 19 === 0 ? '2026-12-16' : '2026-11-01',
  isAway: index % 7 === 0,
  ownMonthlyRupees: index % 11 === 0 ? 175 : null,
  takesMagazine: index % 5 === 0,
}));

function buildRegister() {
  const rows = HOMES.flatMap(
    ({ name, paper, quantity, startDate, isAway, ownMonthlyRupees, takesMagazine }) => {
      const home = [name, 'Route A', 'piece', startDate, isAway ? '10/11/2026 - 15/11/2026' : ''];
      const listPrice = [
        paper.rupees,
        `Sun ${paper.sundayRupees}`,
        paper.monthlyRupees && `${paper.monthlyRupees}/month`,
      ];
      const paperRow = [
        ...home,
        paper.name,
        quantity,
        'Daily',
        listPrice.filter(Boolean).join('; '),
        ownMonthlyRupees,
      ];
      const magazineRow = [...home, 'Magazine', 1, 'With each issue', MAGAZINE_RUPEES, null];
      return takesMagazine ? [paperRow, magazineRow] : [paperRow];
    },
  );
  return buildCsv([
    'Name,Route,Unit,Start date,Pauses,Product,Quantity,Pattern,List price,Monthly rate'.split(','),
    ...rows,
  ]);
}

/** Uses no product code. */
function calculateBillPaise(home, month: string, monthDayCount: number) {
  const { paper, quantity } = home;
  const dates = Array.from(
    { length: monthDayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  )
    .filter((date) => date >= home.startDate)
    .filter((date) => !(home.isAway && date >= '2026-11-10' && date <= '2026-11-15'));
  if (dates.length === 0) return 0;

  const monthlyRupees = home.ownMonthlyRupees ?? paper.monthlyRupees;
  const dailyRupees = dates
    .filter((date) => date !== PRESS_HOLIDAY)
    .reduce(
      (sum, date) => sum + (new Date(date).getUTCDay() === 0 ? paper.sundayRupees : paper.rupees),
      0,
    );
  const paperPaise = monthlyRupees
    ? Math.round((100 * monthlyRupees * quantity * dates.length) / monthDayCount)
    : 100 * dailyRupees * quantity;
  const issueCount = home.takesMagazine
    ? dates.filter((date) => ISSUE_DATES.includes(date)).length
    : 0;
  return paperPaise + 100 * MAGAZINE_RUPEES * issueCount + DELIVERY_CHARGE_PAISE;
}

async function createAgency() {
  const owner = await createOwner(server, { monthlyChargePaise: DELIVERY_CHARGE_PAISE });
  await createRoute(owner, { name: 'Route A', assumeDelivered: true });
  await uploadFile(owner, '/imports/customers', buildRegister()).expect(200);
  const magazine = (await pullRows(owner, 'products')).find(({ name }) => name === 'Magazine');
  await applyItems(owner, [
    {
      entity: 'holiday',
      payload: { id: randomUUID(), fromDate: PRESS_HOLIDAY, toDate: PRESS_HOLIDAY },
    },
    ...ISSUE_DATES.map((deliveryDate) => ({
      entity: 'productIssue',
      payload: { productId: magazine?.id, deliveryDate },
    })),
  ]);
  return owner;
}

/** Returns each home's subtotal by its name. */
async function closeMonth(owner, month: string) {
  await owner.post('/invoices/generate', { month }).expect(200);
  await finalizeDrafts(owner, month);
  const query = { month, status: 'final', limit: 500 };
  const { body: firstPage } = await owner.get('/invoices', query).expect(200);
  const { body: lastPage } = await owner
    .get('/invoices', { ...query, cursor: firstPage.nextCursor })
    .expect(200);
  return new Map(
    [...firstPage.items, ...lastPage.items].map((invoice) => [
      invoice.customerName,
      invoice.subtotalPaise,
    ]),
  );
}

it('closes November and December for 600 homes and 25 titles', { timeout: 120_000 }, async () => {
  const owner = await createAgency();

  server.clock.setDate('2026-12-01');
  const november = await closeMonth(owner, '2026-11');
  server.clock.setDate('2027-01-01');
  const december = await closeMonth(owner, '2026-12');

  expect(HOMES.map(({ name }) => [november.get(name) ?? 0, december.get(name)])).toEqual(
    HOMES.map((home) => [
      calculateBillPaise(home, '2026-11', 30),
      calculateBillPaise(home, '2026-12', 31),
    ]),
  );
});
