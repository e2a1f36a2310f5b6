import { readSheet } from '../support/spreadsheets.ts';
import { XLSX_CONTENT_TYPE } from '../../src/domain/importFields.ts';
import type { Permission } from '../../src/domain/permissions.ts';
import { endpoints } from '../../src/endpoints.ts';
import type { UserClient } from '../support/accounts.ts';
import type { RequestClient } from '../support/apiClient.ts';
import type { RowIds } from './populatedBusiness.ts';

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
  /** A raw upload, in place of `body`. */
  file?: string;
}

/** A valid request, with who may send it. That is stated here, not read from the code under test. */
export interface SampleRequest {
  /** The operationId, then optionally what distinguishes this sample of it. */
  title: string;
  /** A list means a member with all of those flags. */
  access: 'public' | 'user' | 'owner' | Permission[];
  /** Flags that also allow the request, and so are withheld when a required one is. */
  alternativeFlags?: Permission[];
  /** The request may succeed without effect when it names a row that the caller cannot see. */
  ignoresUnknownIds?: boolean;
  /** Arranges what the request needs to succeed, beyond the populated business. */
  prepare?: (invitee: UserClient, ids: RowIds) => PromiseLike<unknown>;
  build?: (ids: RowIds) => RequestInput;
}

export interface Outcome {
  status: number;
  code?: string;
  /** The response as text, or a workbook's cells. */
  content: string;
}

export function getOperationId({ title }: SampleRequest): string {
  return title.replace(/ .*/, '');
}

/** A rejected outbox item is reported by its own status and code, like a refused request. */
export async function sendRequest(
  client: RequestClient,
  sample: SampleRequest,
  { params = {}, query = {}, body, file }: RequestInput = {},
): Promise<Outcome> {
  const endpoint = endpoints.find(({ operationId }) => operationId === getOperationId(sample));
  if (!endpoint) throw new Error(`no endpoint has the operationId of "${sample.title}"`);
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name])),
  );
  const request = client[endpoint.method](path).query(query);
  if (endpoint.response && 'contentTypes' in endpoint.response) void request.responseType('blob');
  const response = await request.send(file === undefined ? body : Buffer.from(file));

  if (response.type === XLSX_CONTENT_TYPE) {
    return { status: response.status, content: JSON.stringify(await readSheet(response.body)) };
  }
  const content = response.text ?? String(response.body);
  const json = response.type === 'application/json' ? JSON.parse(content) : {};
  const error = response.ok ? json.results?.[0]?.error : json;
  return { status: error?.status ?? response.status, code: error?.code, content };
}
