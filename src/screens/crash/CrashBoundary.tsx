import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, ScreenLayout } from '../../components';
import { useDevice } from '../../lib/DeviceContext';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('common.appName')}>
      <EmptyListMessage
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </ScreenLayout>
  );
}

/** After a render error, offers to mount `children` again, which reopens the app at its start. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => device.reportError(error, { operation: 'render' })}
    >
      {children}
    </ErrorBoundary>
  );
}
