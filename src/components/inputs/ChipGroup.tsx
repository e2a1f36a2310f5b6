import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from '../basics/Flex';
import { ChoiceChip } from './ChoiceChip';
import type { ChoiceValue, SingleChoiceProps } from './choices';

interface ChipGroupProps<Value extends ChoiceValue> extends SingleChoiceProps<Value> {
  /** Scrolls on one line instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!isScrollable} style={styles.group}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0 },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
