import type {
  PaymentImport,
  StatementPreview,
} from '../../src/modules/spreadsheets/statements/schemas.ts';
import type { RequestClient } from '../support/apiClient.ts';
import { uploadFile } from '../support/spreadsheets.ts';

export async function previewStatement(
  client: RequestClient,
  file: Buffer | string,
  query: object = {},
): Promise<StatementPreview> {
  return (await uploadFile(client, '/imports/payments/preview', file).query(query).expect(200))
    .body;
}

export async function importStatement(
  client: RequestClient,
  file: Buffer | string,
  query: object = {},
): Promise<PaymentImport> {
  return (await uploadFile(client, '/imports/payments', file).query(query).expect(200)).body;
}
