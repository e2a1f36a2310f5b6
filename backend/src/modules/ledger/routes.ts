import type { Endpoint } from '../../http/defineEndpoint.ts';

export const ledgerEndpoints: Endpoint[] = [];
