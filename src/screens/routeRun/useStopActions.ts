import type { Delivery } from '@domain/delivery';
import { getPlannedQuantity } from '@domain/marks';
import { useMemo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast, type DoubleTapGuardHandle } from '../../components';
import { useErrorMessage, useService } from '../../hooks';
import type { HapticKind } from '../../lib/device';
import { useDevice } from '../../lib/DeviceContext';
import { addExtra, markStop, undoStop } from '../../services/deliveries';
import type { Stop } from '../../services/stops';
import type { StopActions } from './stopActions';

/** A line that someone has already marked keeps its mark. */
function listPendingLines(stop: Stop): Delivery[] {
  return stop.lines.filter((line) => line.status === 'pending');
}

export function useStopActions(
  guardRef: RefObject<DoubleTapGuardHandle | null>,
  openSheet: StopActions['openSheet'],
): StopActions {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const saveMark = useService(markStop);
  const saveUndo = useService(undoStop);
  const saveExtra = useService(addExtra);

  return useMemo(() => {
    async function reportOutcome(write: Promise<void>, haptic: HapticKind): Promise<boolean> {
      try {
        await write;
        device.triggerHaptic(haptic);
        return true;
      } catch (error) {
        device.triggerHaptic('error');
        showToast(getErrorMessage(error), 'danger');
        return false;
      }
    }

    function trackStatusChange(write: Promise<void>, haptic: HapticKind): Promise<boolean> {
      guardRef.current?.blockSecondTap();
      return reportOutcome(write, haptic);
    }

    async function undoLatestMark({ lines }: Stop): Promise<void> {
      // The stop stays marked then, which would otherwise look like a tap that did nothing.
      if (await saveUndo({ lines })) showToast(t('routeRun.earlierMarkRestored'));
    }

    return {
      openSheet,
      markDelivered: (stop) =>
        trackStatusChange(
          saveMark({ lines: listPendingLines(stop), status: 'delivered' }),
          'success',
        ),
      markSkipped: (stop, skipReason) =>
        trackStatusChange(
          saveMark({ lines: listPendingLines(stop), status: 'skipped', skipReason }),
          'warning',
        ),
      undoMark: (stop) => trackStatusChange(undoLatestMark(stop), 'selection'),
      stepQuantity: (line, direction) => {
        const quantity = Math.max(direction * line.product.quantityStep, -getPlannedQuantity(line));
        void reportOutcome(saveExtra({ line, quantity }), 'selection');
      },
    };
  }, [device, getErrorMessage, guardRef, openSheet, saveExtra, saveMark, saveUndo, showToast, t]);
}
