import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors, useTranslate } from '../../hooks';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { InputBox, inputStyles } from './InputBox';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused}>
      <Icon name="search-outline" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.control, inputStyles.text, { color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
          style={inputStyles.trailingButton}
        />
      )}
    </InputBox>
  );
}
