import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardContainer,
  Fill,
  Icon,
  InlineNotice,
  ListRow,
  Row,
  ScreenLayout,
  TextField,
  Typography,
} from '../../components';
import { describeFileError } from '../imports/importFile';

interface SourceStepProps {
  text: string;
  error: unknown;
  onChangeText: (text: string) => void;
  onSubmitText: () => void;
  onPickFile: () => void;
}

export function SourceStep({
  text,
  error,
  onChangeText,
  onSubmitText,
  onPickFile,
}: SourceStepProps): ReactElement {
  const { t } = useTranslation();
  const hasText = text.trim() !== '';
  return (
    <ScreenLayout
      title={t('statements.title')}
      footer={hasText && <Button label={t('statements.readSms')} onPress={onSubmitText} />}
    >
      <Typography color="textSecondary">{t('statements.intro')}</Typography>
      {error ? <InlineNotice tone="danger" message={describeFileError(t, error)} /> : null}
      <CardContainer>
        <ListRow
          icon="document-text-outline"
          title={t('statements.fileTitle')}
          subtitle={t('statements.fileHint')}
        />
        <Button
          variant={hasText ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          label={t('dataImport.chooseFile')}
          onPress={onPickFile}
        />
      </CardContainer>
      <CardContainer>
        <TextField
          multiline
          autoCorrect={false}
          label={t('statements.smsTitle')}
          placeholder={t('statements.smsPlaceholder')}
          style={styles.messages}
          value={text}
          onChangeText={onChangeText}
        />
      </CardContainer>
      <Row>
        <Icon name="lock-closed-outline" />
        <Fill>
          <Typography variant="caption" color="textSecondary">
            {t('statements.privacy')}
          </Typography>
        </Fill>
      </Row>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  messages: { minHeight: 96, maxHeight: 160 },
});
