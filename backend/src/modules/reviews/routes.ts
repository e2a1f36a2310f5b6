import type { Endpoint } from '../../http/defineEndpoint.ts';

export const reviewEndpoints: Endpoint[] = [];
