import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';

export function Divider(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().border }} />;
}
