import { storeCode } from '../../src/modules/identity/codeService.ts';
import type { UserClient } from '../support/accounts.ts';
import type { SampleRequest } from './sampleRequest.ts';

const CODE = '123456';
const NEW_PHONE = '9822000001';
const SESSION_ID = '5b0f6c1e-3f0a-4c57-9d55-0d5a4f1f7a10';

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

function issueCode({ server }: UserClient, phone: string): Promise<void> {
  return storeCode(
    {
      ...server.dependencies,
      disconnectSignal: new AbortController().signal,
      clientNetwork: '127.0.0.1',
    },
    phone,
    CODE,
  );
}

// prettier-ignore
export const IDENTITY_SAMPLES: SampleRequest[] = [
  { title: 'checkLiveness', access: 'public' },
  { title: 'checkReadiness', access: 'public' },
  { title: 'requestCode', access: 'public', build: () => ({ body: { phone: '9822000000' } }) },
  { title: 'verifyCode', access: 'public', build: () => ({ body: { phone: '9822000000', code: '123456' } }) },
  { title: 'refreshSession', access: 'public', build: () => ({ body: { refreshToken: 'token' } }) },
  { title: 'signOut', access: 'public', build: () => ({ body: { refreshToken: 'token' } }) },

  { title: 'getAccountStatus', access: 'public', build: (ids) => ({ params: { id: ids.memberId } }) },
  { title: 'getBusinessStatus', access: 'public', build: (ids) => ({ params: { id: ids.businessId } }) },
  { title: 'getOperator', access: 'public' },
  { title: 'getFont', access: 'public', build: () => ({ params: { fileName: 'mukta-400.ttf' } }) },
  { title: 'getPrivacyPage', access: 'public', build: () => ({ query: { lang: 'mr' } }) },
  { title: 'getDeletionPage', access: 'public', build: () => ({ query: { lang: 'mr' } }) },
  { title: 'submitDeletionForm', access: 'public', build: () => ({ file: 'step=phone&phone=9822000000' }) },

  { title: 'confirmCode', access: 'user', prepare: (user) => issueCode(user, user.phone), build: () => ({ body: { code: CODE } }) },
  { title: 'changePhone', access: 'user', prepare: (user) => issueCode(user, NEW_PHONE), build: () => ({ body: { phone: NEW_PHONE, code: CODE } }) },
  { title: 'listSessions', access: 'user' },
  { title: 'revokeSession', access: 'user', build: () => ({ params: { id: SESSION_ID } }) },
  { title: 'getAccount', access: 'user' },
  { title: 'updateAccount', access: 'user', build: () => ({ body: { language: 'hi' } }) },
  { title: 'deleteAccount', access: 'user' },
  { title: 'createBusiness', access: 'user', build: () => ({ body: BUSINESS }) },
  { title: 'acceptInvitation', access: 'user', build: (ids) => ({ params: { id: ids.memberId } }) },

  { title: 'getRestoreReport', access: 'owner' },
  { title: 'confirmTeam', access: 'owner' },
  { title: 'resumeBusiness', access: 'owner', build: () => ({ body: { stoppedFromDate: null } }) },
  { title: 'updateBusiness', access: 'owner', build: (ids) => ({ params: { id: ids.businessId }, body: BUSINESS }) },
  { title: 'deleteBusiness', access: 'owner', build: (ids) => ({ params: { id: ids.businessId } }) },
  { title: 'listMembers', access: 'owner' },
  { title: 'inviteMember', access: 'owner', build: (ids) => ({ body: { phone: '9822000000', role: 'staff', name: 'Raju', routeIds: [ids.routeId] } }) },
  { title: 'updateMember', access: 'owner', build: (ids) => ({ params: { id: ids.memberId }, body: { role: 'staff', name: 'Raju', perms: ['view_billing'], routeIds: [ids.routeId] } }) },
  { title: 'listMemberSessions', access: 'owner', build: (ids) => ({ params: { id: ids.memberId } }) },
  { title: 'revokeMemberSession', access: 'owner', build: (ids) => ({ params: { id: ids.memberId, sessionId: SESSION_ID } }) },
  { title: 'transferOwnership', access: 'owner', prepare: (user, ids) => user.post(`/members/${ids.memberId}/accept`), build: (ids) => ({ params: { id: ids.memberId } }) },
  { title: 'removeMember', access: 'owner', build: (ids) => ({ params: { id: ids.memberId } }) },

  { title: 'getCustomerLink', access: ['view_billing'], build: (ids) => ({ params: { id: ids.customerId } }) },
  { title: 'revokeCustomerLink', access: ['view_billing', 'manage_customers'], build: (ids) => ({ params: { id: ids.customerId } }) },
  { title: 'openCustomerPage', access: 'public', build: () => ({ params: { token: 'token' }, query: { lang: 'mr', month: '2026-10' } }) },
  { title: 'submitCustomerForm', access: 'public', build: () => ({ params: { token: 'token' }, file: 'form=claim&amount=1' }) },
  { title: 'openCustomerBill', access: 'public', build: (ids) => ({ params: { token: 'token', id: ids.invoiceId } }) },
  { title: 'getCopyScript', access: 'public' },

  { title: 'registerDevice', access: [], build: () => ({ body: { token: 'token', platform: 'ios' } }) },
];
