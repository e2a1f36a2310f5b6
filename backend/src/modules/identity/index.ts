export { accountEndpoints } from './accountRoutes.ts';
export { authEndpoints } from './authRoutes.ts';
export { getBusiness, updateBusiness } from './businessRepository.ts';
export { businessEndpoints } from './businessRoutes.ts';
export { toBusiness } from './businessSchemas.ts';
export { deleteExpiredCredentialsJob } from './codeService.ts';
export { deviceEndpoints } from './deviceRoutes.ts';
export { memberEndpoints } from './memberRoutes.ts';
export { operatorEndpoints } from './operatorRoutes.ts';
export { accountPageEndpoints } from './pageRoutes.tsx';
export { enqueuePush, sendPushJob, type PushText } from './pushJob.ts';
export { createRelayPushGateway } from './relayPushGateway.ts';
export {
  invalidateRouteScopes,
  recordMemberSync,
  removeRouteFromMembers,
  transferRouteAssignment,
} from './scopeService.ts';
export { sessionEndpoints } from './sessionRoutes.ts';
export { loadIdentity } from './sessionService.ts';
export { computeHmac, verifyAccessToken } from './tokens.ts';
