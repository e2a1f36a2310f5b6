export { prepareRestoredBusinesses } from './restoreRepository.ts';
export { reviewEndpoints } from './reviewRoutes.ts';
export { syncEndpoints } from './syncRoutes.ts';
