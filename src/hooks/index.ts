// What screens and components may use besides `queries/`. It omits the database and the API client.
export { AppError, getErrorCode, type AppErrorCode } from '../api/appError';
export type { Invitation } from '../api/onboarding';
export * from './useAsyncAction';
export * from './useColors';
export * from './useCustomerMessage';
export type { QueryState } from './useFocusedQueryOptions';
export { useErrorMessage, useFormatters } from './useFormatters';
export { useLanguage } from './useLanguage';
export * from './usePushRegistration';
export * from './useRefreshControl';
export { useAppSelector, useService } from './useRuntime';
export * from './useSearchResults';
export type { PagedItems } from './useServerQuery';
export * from './useSession';
export * from './useSync';
export { useClockValue, useToday } from './useToday';
export * from './useTranslate';
