import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Row } from '../basics/Flex';

interface InputBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  isInvalid?: boolean;
}

export function InputBox({
  isFocused = false,
  isInvalid = false,
  children,
}: InputBoxProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      style={[
        inputStyles.box,
        { backgroundColor: colors.input, borderColor: colors.inputBorder },
        isFocused && { backgroundColor: colors.card, borderColor: colors.primary },
        isInvalid && { borderColor: colors.tones.danger.foreground },
      ]}
    >
      {children}
    </Row>
  );
}

export const inputStyles = StyleSheet.create({
  box: { paddingHorizontal: theme.spacing.md, borderRadius: theme.radii.md, borderWidth: 1 },
  control: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.touchTargetSize,
    paddingVertical: theme.spacing.sm,
  },
  text: { ...theme.typography.input, paddingHorizontal: 0, outlineStyle: 'solid', outlineWidth: 0 },
  trailingButton: { marginRight: -theme.spacing.md, marginLeft: -theme.spacing.sm },
});
