import type { Language } from '@domain/enums';

import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

export type Account = ResponseBody<'/me'>;
export type Invitation = Account['invitations'][number];
export type NewBusiness = RequestBody<'/businesses'>;

export function getAccount(api: HttpClient): Promise<Account> {
  return api.get('/me');
}

export function updateAccountLanguage(api: HttpClient, language: Language): Promise<Account> {
  return api.patch('/me', { body: { language } });
}

export function createBusiness(api: HttpClient, body: NewBusiness): Promise<Account> {
  return api.post('/businesses', { body });
}

export function acceptInvitation(api: HttpClient, id: string): Promise<Account> {
  return api.post('/members/{id}/accept', { path: { id } });
}
