import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { useTranslate } from '../../hooks';
import { Fill, Row } from '../basics/Flex';
import { IconButton } from '../basics/IconButton';
import { Typography } from '../basics/Typography';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function PageHeader({ title, subtitle, actions, onBack }: PageHeaderProps): ReactElement {
  const t = useTranslate();
  return (
    <Row gap="xs" style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Fill>
        <Typography role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            style={styles.subtitle}
          >
            {subtitle}
          </Typography>
        )}
      </Fill>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  subtitle: { marginTop: -theme.spacing.xs },
  headerWithBack: { paddingLeft: theme.spacing.xs, paddingRight: theme.spacing.sm },
});
