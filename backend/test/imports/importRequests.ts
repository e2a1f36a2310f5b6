import type { CustomerImport } from '../../src/modules/spreadsheets/shared/schemas.ts';
import type { RequestClient } from '../support/apiClient.ts';
import { uploadFile } from '../support/spreadsheets.ts';

async function sendFile(client: RequestClient, path: string, file: string, answers?: string) {
  const { status, body } = await uploadFile(
    client,
    answers ? `${path}?answers=${answers}` : path,
    file,
  );
  if (status !== 200) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
  return body as CustomerImport;
}

export function previewCustomers(client: RequestClient, file: string, answers?: string) {
  return sendFile(client, '/imports/customers/preview', file, answers);
}

export function importCustomers(client: RequestClient, file: string, answers?: string) {
  return sendFile(client, '/imports/customers', file, answers);
}
