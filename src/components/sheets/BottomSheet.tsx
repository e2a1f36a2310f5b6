import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Column, Fill, Row } from '../basics/Flex';
import { IconButton } from '../basics/IconButton';
import { Typography } from '../basics/Typography';
import { SheetModal } from './SheetModal';

const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 160;

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Pass false when `children` holds its own list; the sheet then takes the full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted, so its content starts from fresh state each time. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <SheetModal aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.backdrop,
          { backgroundColor: colors.scrim, paddingTop: insets.top + theme.spacing.xl },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            {
              backgroundColor: colors.card,
              paddingBottom: insets.bottom,
              transform: [{ translateY }],
            },
          ]}
        >
          <Row style={styles.header}>
            <Fill>
              <Typography role="heading" variant="heading">
                {title}
              </Typography>
              {subtitle !== undefined && <Typography color="textSecondary">{subtitle}</Typography>}
            </Fill>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            <Fill>{children}</Fill>
          )}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radii.xl,
    borderTopRightRadius: theme.radii.xl,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    paddingTop: theme.spacing.lg,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.sm,
  },
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
  footer: { padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
});
