export { fulfillRequest } from './data/requestService.ts';
export { customerPageEndpoints } from './routes.ts';
