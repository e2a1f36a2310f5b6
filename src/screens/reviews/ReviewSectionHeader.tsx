import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Fill, Row, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, useMember } from '../../hooks';
import type { ReviewSection } from './reviewRows';

interface ReviewSectionHeaderProps {
  section: ReviewSection;
  isDisabled: boolean;
  onAcceptAll: (section: ReviewSection) => void;
}

export function ReviewSectionHeader({
  section,
  isDisabled,
  onAcceptAll,
}: ReviewSectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { id: ownId } = useMember();
  return (
    <Row style={styles.row}>
      <Fill>
        <Typography variant="subheading" role="heading">
          {section.memberId === ownId ? t('reviews.conflict.you') : section.memberName}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {`${formatRelativeDate(section.date)} · ${t('reviews.itemCount', { count: section.itemCount })}`}
        </Typography>
      </Fill>
      {section.acceptableItems.length > 1 && (
        <Button
          label={t('reviews.acceptAll.label')}
          variant="secondary"
          size="compact"
          disabled={isDisabled}
          onPress={() => onAcceptAll(section)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: theme.spacing.sm },
});
