/** The seeded dairy's members. Sign in with a phone, and read its code in the server's log. */
export const SEED_LOGINS = {
  owner: { name: 'Suresh Jadhav', phone: '9000000001' },
  manager: { name: 'Sunita Jadhav', phone: '9000000002' },
  staff: { name: 'Raju Pawar', phone: '9000000003' },
} as const;
