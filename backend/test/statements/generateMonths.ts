import { createHash } from 'node:crypto';

import { v4 as createUuidV4 } from 'uuid';

import { getCustomerCode } from '../../src/domain/customerCode.ts';
import type { Transfer } from './layouts.ts';

const CUSTOMER_COUNT = 350;
const CREDIT_COUNT = 200;
const STRANGER_COUNT = 4;
export const MONTHS = ['2026-09', '2026-10'];

/** The share of customers, or of credits, with each trait. */
const RATES = {
  devanagariName: 0.3,
  storedPhone: 0.9,
  spousePays: 0.25,
  otherSurname: 0.15,
  middleName: 0.4,
  mobileUpiId: 0.5,
  roundBill: 0.6,
  skipsMonth: 0.04,
  otherPayer: 0.03,
  partPayment: 0.1,
  scansQr: 0.25,
};

function parseNames(text: string): string[][] {
  return text.split(' ').map((pair) => pair.split(':'));
}

const FIRST_NAMES = parseNames(
  'Asha:आशा Usha:उषा Amit:अमित Sumit:सुमित Ramesh:रमेश Rajesh:राजेश Suresh:सुरेश Sunita:सुनीता Anita:अनिता Anil:अनिल Sunil:सुनील Ganesh:गणेश Mahesh:महेश Priya:प्रिया Pooja:पूजा Rahul:राहुल Sachin:सचिन Sanjay:संजय Vijay:विजय Ajay:अजय Kavita:कविता Savita:सविता Meena:मीना Neha:नेहा Nitin:नितीन Prakash:प्रकाश Deepak:दीपक Swati:स्वाती Vaishali:वैशाली Lakshmi:लक्ष्मी Imran:इम्रान Salma:सलमा Manoj:मनोज Rekha:रेखा Santosh:संतोष Shubhangi:शुभांगी Ashok:अशोक Jyoti:ज्योती Madhuri:माधुरी Yogesh:योगेश',
);
const SURNAMES = parseNames(
  'Patil:पाटील Patel:पटेल Shah:शाह Joshi:जोशी Kulkarni:कुलकर्णी Deshmukh:देशमुख Deshpande:देशपांडे Jadhav:जाधव Pawar:पवार Shinde:शिंदे Kadam:कदम More:मोरे Gaikwad:गायकवाड Chavan:चव्हाण Sharma:शर्मा Verma:वर्मा Gupta:गुप्ता Shaikh:शेख Khan:खान Naik:नाईक Sawant:सावंत Bhosale:भोसले Kale:काळे Mane:माने Gokhale:गोखले Yadav:यादव Singh:सिंह Mehta:मेहता Jain:जैन Kamble:कांबळे',
);

type Payer = Pick<Transfer, 'name' | 'upiId'>;

export interface GeneratedTransfer extends Transfer {
  /** The true customer. Null for a debit, and for a payer who is no customer. */
  customerId: string | null;
}

/** A dairy's customers, and for each month their bills and the bank's transfers. */
export function generateMonths(seed: string) {
  let drawCount = 0;
  const drawBytes = () => createHash('sha256').update(`${seed}:${drawCount++}`).digest();
  const drawInteger = (limit: number) => drawBytes().readUInt32BE() % limit;
  const drawTrait = (trait: keyof typeof RATES) => drawInteger(1000) < RATES[trait] * 1000;
  const drawItem = <Item>(items: readonly Item[]) => items[drawInteger(items.length)] as Item;
  const drawPhone = () => String(9_000_000_000 + drawInteger(1_000_000_000));

  function drawPayer(
    firstName = drawItem(FIRST_NAMES),
    surname = drawItem(SURNAMES),
    phone = drawPhone(),
  ): Payer {
    const middleName = drawTrait('middleName') ? [drawItem(FIRST_NAMES)] : [];
    const upiId = drawTrait('mobileUpiId')
      ? `${phone}@${drawItem(['ybl', 'ibl', 'paytm'])}`
      : `${firstName[0]}${surname[0]}${drawCount}@${drawItem(['oksbi', 'okaxis', 'okhdfcbank'])}`;
    const name = [firstName, ...middleName, surname].map(([latin]) => latin).join(' ');
    return { name: name.toUpperCase(), upiId: upiId.toLowerCase() };
  }

  const customers = Array.from({ length: CUSTOMER_COUNT }, (_, index) => {
    const [firstName, surname, phone] = [drawItem(FIRST_NAMES), drawItem(SURNAMES), drawPhone()];
    const scriptIndex = drawTrait('devanagariName') ? 1 : 0;
    const self = drawPayer(firstName, surname, phone);
    const spouse = drawPayer(undefined, drawTrait('otherSurname') ? undefined : surname);
    const [usualPayer, otherPayer] = drawTrait('spousePays') ? [spouse, self] : [self, spouse];
    const row = {
      id: createUuidV4({ random: drawBytes() }),
      name: `${firstName[scriptIndex]} ${surname[scriptIndex]}`,
      phone: drawTrait('storedPhone') ? phone : null,
      addressLine: `${101 + index}, Shanti Nagar`,
    };
    return {
      row,
      usualPayer,
      otherPayer,
      dailyRupees: drawItem([30, 35, 60, 70, 90, 105, 120, 140]),
    };
  });
  const strangers = Array.from({ length: STRANGER_COUNT }, () => drawPayer());

  function drawTransfer(
    month: string,
    payer: Payer,
    rupees: number,
    customerId: string | null,
  ): GeneratedTransfer {
    const date = `${month}-${String(1 + drawInteger(28)).padStart(2, '0')}`;
    const note =
      customerId && drawTrait('scansQr')
        ? `${getCustomerCode(customerId)} Bill`
        : drawItem(['UPI', 'Milk', 'Payment from PhonePe']);
    return { ...payer, date, rupees, rrn: String(612_345_000_001 + drawCount), note, customerId };
  }

  const months = MONTHS.map((month) => {
    const transfers = strangers.map((payer) =>
      drawTransfer(month, payer, 500 * (1 + drawInteger(10)), null),
    );
    const bills = customers.map(({ row, usualPayer, otherPayer, dailyRupees }) => {
      const rupees = drawTrait('roundBill')
        ? dailyRupees * (30 - drawInteger(3))
        : dailyRupees * 25 + drawInteger(400);
      const payer = drawTrait('otherPayer') ? otherPayer : usualPayer;
      const parts = drawTrait('partPayment')
        ? [500, rupees - 500].slice(0, 1 + drawInteger(2))
        : [rupees];
      for (const part of drawTrait('skipsMonth') ? [] : parts)
        if (transfers.length < CREDIT_COUNT)
          transfers.push(drawTransfer(month, payer, part, row.id));
      return { customerId: row.id, amountPaise: rupees * 100 };
    });
    const debits = customers
      .slice(0, 20)
      .map(({ usualPayer }) => drawTransfer(month, usualPayer, -500, null));
    const sortedTransfers = [...transfers, ...debits].sort((first, second) =>
      first.date.localeCompare(second.date),
    );
    return { month, bills, transfers: sortedTransfers };
  });
  return { customers: customers.map(({ row }) => row), months };
}
