import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../../constants/theme';
import { useColors, useRefreshControl } from '../../hooks';
import { Fill } from '../basics/Flex';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ScreenFooter } from './ScreenFooter';

interface ScreenLayoutProps extends Partial<Omit<PageHeaderProps, 'onBack'>> {
  /** Replaces the default PageHeader. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` holds its own list; the content then has no padding. */
  isScrollable?: boolean;
  /** Pass false when `children` ends in its own ScreenFooter. */
  hasBottomInset?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScreenLayout({
  title = '',
  subtitle,
  actions,
  header,
  footer,
  isScrollable = true,
  hasBottomInset = !footer,
  onRefresh,
  children,
}: ScreenLayoutProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  // The context is undefined for the sign-in screens, which render outside any navigator.
  const navigation = useContext(NavigationContext);
  const isTabScreen = navigation?.getState().type === 'tab';
  const goBack = !isTabScreen && navigation?.canGoBack() ? () => navigation.goBack() : undefined;

  return (
    <Fill
      style={{
        backgroundColor: colors.page,
        paddingTop: insets.top,
        paddingBottom: hasBottomInset && !isTabScreen ? insets.bottom : 0,
      }}
    >
      {header ?? <PageHeader title={title} subtitle={subtitle} actions={actions} onBack={goBack} />}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={screenStyles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <Fill>{children}</Fill>
      )}
      {footer ? <ScreenFooter hasBottomInset={!isTabScreen}>{footer}</ScreenFooter> : null}
    </Fill>
  );
}

export const screenStyles = StyleSheet.create({
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
});
