import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { Fill } from '../basics/Flex';
import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { ScalePressable } from '../basics/ScalePressable';
import { Typography } from '../basics/Typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox, inputStyles } from './InputBox';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  onOpen: () => void;
  onClear?: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onOpen,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const displayText = valueText ?? placeholder ?? t('common.choose');
  const canClear = onClear !== undefined && valueText !== undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldFrame {...fieldProps}>
      <InputBox isInvalid={fieldProps.error !== undefined}>
        <ScalePressable
          aria-label={`${fieldProps.label}: ${displayText}`}
          onPress={openPicker}
          style={[inputStyles.control, styles.trigger]}
        >
          <Fill>
            <Typography variant="input" color={valueText === undefined ? 'textSecondary' : 'text'}>
              {displayText}
            </Typography>
          </Fill>
          {!canClear && <Icon name={icon} />}
        </ScalePressable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', { label: fieldProps.label })}
            color="textSecondary"
            onPress={onClear}
            style={inputStyles.trailingButton}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
});
