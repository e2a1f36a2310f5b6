import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../../constants/theme';
import { useAsyncAction } from '../../hooks';
import { Button } from '../basics/Button';
import { Fill, Row } from '../basics/Flex';
import { Typography } from '../basics/Typography';
import { ErrorNotice } from '../content/ErrorNotice';
import type { PageHeaderProps } from '../layout/PageHeader';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenLayout, screenStyles } from '../layout/ScreenLayout';
import { hasDirtyFields, type FormContainerProps, type SubmitValues } from './formContainer';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps<Input extends FieldValues, Output extends FieldValues>
  extends FormContainerProps<Input, Output>, Omit<PageHeaderProps, 'onBack'> {
  secondarySubmit?: { label: string; onSubmit: SubmitValues<Output> };
  /** Pass false when `children` holds its own list; the content then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output extends FieldValues>({
  form,
  onSubmit,
  submitLabel,
  secondarySubmit,
  isScrollable = true,
  children,
  ...headerProps
}: FormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dirtyFields, errors } = useFormState({ control: form.control });
  const { run, isRunning, getIsRunning, error } = useAsyncAction();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenLayout {...headerProps} isScrollable={false} hasBottomInset={false}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight - insets.bottom + theme.spacing.xxl}
          contentContainerStyle={screenStyles.content}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Fill>{children}</Fill>
      )}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <ErrorNotice error={error} />
          {Object.keys(errors).length > 0 && (
            <Typography variant="label" color="danger" align="center">
              {t('common.checkFields')}
            </Typography>
          )}
          <Row align="stretch">
            {secondarySubmit && (
              <Button
                label={secondarySubmit.label}
                variant="secondary"
                disabled={isRunning}
                onPress={() => void run(form.handleSubmit(secondarySubmit.onSubmit))}
              />
            )}
            <Fill>
              <Button
                label={submitLabel ?? t('common.save')}
                isLoading={isRunning}
                onPress={() => void run(form.handleSubmit(onSubmit))}
              />
            </Fill>
          </Row>
        </ScreenFooter>
      </KeyboardStickyView>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasDirtyFields(dirtyFields)}
        getIsSaving={getIsRunning}
      />
    </ScreenLayout>
  );
}
