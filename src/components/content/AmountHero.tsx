import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../constants/theme';
import { Row } from '../basics/Flex';
import { Icon, type IconName } from '../basics/Icon';
import { Typography } from '../basics/Typography';
import { CardContainer } from './CardContainer';

interface AmountHeroProps {
  tone: Tone;
  icon: IconName;
  label: string;
  amountPaise: number;
  caption?: string;
}

/** The one figure that a screen is about. */
export function AmountHero({
  tone,
  icon,
  label,
  amountPaise,
  caption,
}: AmountHeroProps): ReactElement {
  const amount = formatRupees(amountPaise);
  return (
    <CardContainer
      accessible
      role="group"
      aria-label={[`${label}: ${amount}`, caption].filter(Boolean).join('. ')}
      tone={tone}
      style={styles.card}
    >
      <Row gap="xs">
        <Icon name={icon} color={tone} />
        <Typography variant="bodyStrong" color={tone} style={styles.label}>
          {label}
        </Typography>
      </Row>
      <Typography variant="display" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Typography>
      {caption !== undefined && (
        <Typography color={tone} align="center">
          {caption}
        </Typography>
      )}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0 },
  label: { flexShrink: 1 },
});
