import type { Endpoint } from '../../http/defineEndpoint.ts';

export const paymentEndpoints: Endpoint[] = [];
