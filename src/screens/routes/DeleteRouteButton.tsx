import type { Route } from '@domain/route';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, IconButton } from '../../components';
import { useService } from '../../hooks';
import { deleteRoute } from '../../services/routes';

interface DeleteRouteButtonProps {
  route: Route;
  /** Discards the editor's unsaved changes, so that leaving it asks no second question. */
  onDiscardEdits: () => void;
}

export function DeleteRouteButton({ route, onDiscardEdits }: DeleteRouteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeRoute = useService(deleteRoute);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndLeave(): Promise<void> {
    onDiscardEdits();
    await removeRoute(route.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('routes.deleteRoute')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('routes.deleteRoute')}
          message={t('routes.deleteMessage', { name: route.name })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
