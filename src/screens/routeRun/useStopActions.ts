import type { Delivery } from '@domain/delivery';
import { getPlannedQuantity } from '@domain/marks';
import { useMemo, type RefObject } from 'react';

import { useToast, type DoubleTapGuardHandle } from '../../components';
import { useErrorMessage, useService, useTranslate } from '../../hooks';
import type { HapticKind } from '../../lib/device';
import { useDevice } from '../../lib/DeviceContext';
import { addExtra, markRestDelivered, markStop, undoMarkRest } from '../../services/deliveries';
import type { RoundStop } from '../../services/roundStops';
import { listBulkLines, listLines, type StopActions } from './stopActions';
import type { SavingStops } from './useSavingStops';

/** Every callback must be stable. */
interface StopActionOptions
  extends Pick<StopActions, 'openStop' | 'openSheet'>, Pick<SavingStops, 'trackMark'> {
  guardRef: RefObject<DoubleTapGuardHandle | null>;
  /** Resolves with true if an earlier mark shows in place of the withdrawn one. */
  saveUndo: (input: { lines: readonly Delivery[] }) => Promise<boolean>;
}

/** A line that someone has already marked keeps its mark. */
function listPendingLines(stop: RoundStop): Delivery[] {
  return stop.lines.filter((line) => line.status === 'pending');
}

export function useStopActions({
  guardRef,
  openStop,
  openSheet,
  trackMark,
  saveUndo,
}: StopActionOptions): StopActions {
  const t = useTranslate();
  const device = useDevice();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const saveMark = useService(markStop);
  const saveBulkMark = useService(markRestDelivered);
  const saveBulkUndo = useService(undoMarkRest);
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

    function startMark(
      stops: readonly RoundStop[],
      write: Promise<void>,
      haptic: HapticKind,
    ): void {
      guardRef.current?.blockSecondTap();
      void trackMark(stops, reportOutcome(write, haptic));
    }

    function startUndo(write: Promise<void>): void {
      guardRef.current?.blockSecondTap();
      void reportOutcome(write, 'selection');
    }

    async function undoLatestMark({ lines }: RoundStop): Promise<void> {
      // The stop stays marked then, which would otherwise look like a tap that did nothing.
      if (await saveUndo({ lines })) showToast(t('routeRun.earlierMarkRestored'));
    }

    return {
      openSheet,
      openStop: (stop) => {
        guardRef.current?.blockSecondTap();
        openStop(stop);
      },
      markDelivered: (stop) => {
        const lines = listPendingLines(stop);
        startMark([stop], saveMark({ lines, status: 'delivered' }), 'success');
      },
      markSkipped: (stop, skipReason) => {
        const lines = listPendingLines(stop);
        openStop(stop);
        startMark([stop], saveMark({ lines, status: 'skipped', skipReason }), 'warning');
      },
      undoMark: (stop) => {
        openStop(stop);
        startUndo(undoLatestMark(stop));
      },
      markBuilding: (stops) =>
        startMark(stops, saveBulkMark({ lines: listBulkLines(stops) }), 'success'),
      undoBuildingMark: (stops) => startUndo(saveBulkUndo({ lines: listLines(stops) })),
      stepQuantity: (line, direction) => {
        const quantity = Math.max(direction * line.product.quantityStep, -getPlannedQuantity(line));
        void reportOutcome(saveExtra({ line, quantity }), 'selection');
      },
    };
  }, [
    device,
    getErrorMessage,
    guardRef,
    openSheet,
    openStop,
    saveBulkMark,
    saveBulkUndo,
    saveExtra,
    saveMark,
    saveUndo,
    showToast,
    t,
    trackMark,
  ]);
}
