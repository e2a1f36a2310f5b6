import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../basics/Button';
import { Column } from '../basics/Flex';
import { RevealFieldContext } from './useFormField';

interface MoreOptionsProps extends PropsWithChildren {
  isInitiallyOpen?: boolean;
}

/** Collapsed fields stay mounted, so they keep their text and can open the section on an error. */
export function MoreOptions({ isInitiallyOpen = false, children }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const openSection = useCallback(() => setIsOpen(true), []);
  return (
    <Column gap="sm">
      <Button
        label={t(isOpen ? 'common.fewerOptions' : 'common.moreOptions')}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        variant="ghost"
        size="compact"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      />
      <Column gap="lg" style={!isOpen && styles.collapsed}>
        <RevealFieldContext value={openSection}>{children}</RevealFieldContext>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  collapsed: { display: 'none' },
});
