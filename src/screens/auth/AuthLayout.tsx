import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AsyncButton, Fill, InlineNotice, PheriLogo, Row, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useAppSelector, useColors, useSessionAction } from '../../hooks';
import { signOut } from '../../services/session/signOut';

export function ChangeNumberButton(): ReactElement {
  const { t } = useTranslation();
  const endSession = useSessionAction(signOut);
  return (
    <AsyncButton
      label={t('auth.changeNumber')}
      variant="ghost"
      size="compact"
      onPress={endSession}
    />
  );
}

/** Keeps the button under a focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 112;
const PANEL_RADIUS = 32;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  hasLargeHero?: boolean;
}

export function AuthLayout({
  title,
  subtitle,
  hasLargeHero = false,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const notice = useAppSelector(({ session }) => session.notice);
  const overlay = { backgroundColor: colors.heroOverlay };

  return (
    <Fill style={[styles.screen, { backgroundColor: colors.hero, paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View style={[styles.circle, styles.largeCircle, overlay]} />
      <View style={[styles.circle, styles.smallCircle, overlay]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        {hasLargeHero ? (
          <View style={styles.largeHero}>
            <View style={[styles.logoRing, overlay]}>
              <PheriLogo />
            </View>
            <Typography variant="display" color="onHero">
              {t('common.appName')}
            </Typography>
            <Typography color="onHeroSecondary" align="center">
              {t('auth.tagline')}
            </Typography>
          </View>
        ) : (
          <Row style={styles.compactHero}>
            <PheriLogo size={44} />
            <Typography variant="title" color="onHero">
              {t('common.appName')}
            </Typography>
          </Row>
        )}
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + theme.spacing.xl },
          ]}
        >
          <View>
            <Typography variant="title" role="heading">
              {title}
            </Typography>
            {subtitle !== undefined && <Typography color="textSecondary">{subtitle}</Typography>}
          </View>
          {notice && <InlineNotice tone="warning" message={t(`auth.notices.${notice}`)} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: theme.radii.pill },
  largeCircle: { width: 240, top: -90, right: -80 },
  smallCircle: { width: 150, top: 110, left: -70 },
  content: { flexGrow: 1 },
  largeHero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.xl,
  },
  compactHero: { paddingHorizontal: theme.spacing.xl, paddingVertical: theme.spacing.lg },
  logoRing: { padding: theme.spacing.sm, borderRadius: theme.radii.pill },
  panel: {
    flexGrow: 1,
    gap: theme.spacing.lg,
    padding: theme.spacing.xl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
});
