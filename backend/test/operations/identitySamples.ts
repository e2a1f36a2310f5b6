import type { SampleRequest } from './sampleRequest.ts';

const BUSINESS = {
  name: 'Sai Water',
  language: 'mr',
  invoicePrefix: 'SW',
  gstin: '27AAPFU0939F1ZV',
  address: 'Pune',
  phone: '9822000000',
  upiId: 'sai@upi',
  monthlyChargePaise: 1000,
};

// prettier-ignore
export const IDENTITY_SAMPLES: SampleRequest[] = [
  { title: 'checkLiveness', access: 'public' },
  { title: 'checkReadiness', access: 'public' },
  { title: 'requestCode', access: 'public', build: () => ({ body: { phone: '9822000000' } }) },
  { title: 'verifyCode', access: 'public', build: () => ({ body: { phone: '9822000000', code: '123456' } }) },
  { title: 'refreshSession', access: 'public', build: () => ({ body: { refreshToken: 'token' } }) },
  { title: 'signOut', access: 'public', build: () => ({ body: { refreshToken: 'token' } }) },

  { title: 'getAccount', access: 'user' },
  { title: 'updateAccount', access: 'user', build: () => ({ body: { language: 'hi' } }) },
  { title: 'deleteAccount', access: 'user' },
  { title: 'createBusiness', access: 'user', build: () => ({ body: BUSINESS }) },
  { title: 'acceptInvitation', access: 'user', build: (ids) => ({ params: { id: ids.memberId } }) },

  { title: 'updateBusiness', access: 'owner', build: (ids) => ({ params: { id: ids.businessId }, body: BUSINESS }) },
  { title: 'deleteBusiness', access: 'owner', build: (ids) => ({ params: { id: ids.businessId } }) },
  { title: 'listMembers', access: 'owner' },
  { title: 'inviteMember', access: 'owner', build: (ids) => ({ body: { phone: '9822000000', role: 'staff', name: 'Raju', routeIds: [ids.routeId] } }) },
  { title: 'updateMember', access: 'owner', build: (ids) => ({ params: { id: ids.memberId }, body: { role: 'staff', name: 'Raju', perms: ['view_billing'], routeIds: [ids.routeId] } }) },
  { title: 'removeMember', access: 'owner', build: (ids) => ({ params: { id: ids.memberId } }) },

  { title: 'registerDevice', access: [], build: () => ({ body: { token: 'token', platform: 'ios' } }) },
];
