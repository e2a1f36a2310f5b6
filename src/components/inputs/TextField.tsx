import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../../hooks';
import { Typography } from '../basics/Typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox, inputStyles } from './InputBox';

/** Inside a Modal, whether its window can open the keyboard yet. Null outside one. */
export const ModalReadyContext = createContext<boolean | null>(null);

export interface TextFieldProps extends TextInputProps, FieldProps {
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  prefix,
  suffix,
  ref,
  autoFocus,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // In a Modal on Android, the native `autoFocus` takes the focus but opens no keyboard.
  const isModalReady = useContext(ModalReadyContext);
  useEffect(() => {
    if (autoFocus && isModalReady) inputRef.current?.focus();
  }, [autoFocus, isModalReady]);

  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <InputBox isFocused={isFocused} isInvalid={error !== undefined}>
        {prefix !== undefined && (
          <Typography variant="subheading" color="textSecondary">
            {prefix}
          </Typography>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          ref={inputRef}
          autoFocus={autoFocus && isModalReady === null}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.control,
            inputStyles.text,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {suffix !== undefined && <Typography color="textSecondary">{suffix}</Typography>}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 76, textAlignVertical: 'top' },
});
