import type { Customer } from '@domain/customer';
import { createExchangeTracker, type ExchangeTracker } from '@domain/exchanges';
import { getPlannedQuantity } from '@domain/marks';
import { createRowLookup } from '@domain/writes';
import type { ReactElement } from 'react';

import { Fill, Icon, QuantityStepper, Row, Typography, useToast } from '../../components';
import { useErrorMessage, useService, useTranslate } from '../../hooks';
import { useHolderOn } from '../../hooks/queries/returnables';
import { planEmpties } from '../../services/deliveries';
import type { Stop, StopLine } from '../../services/stops';

export function createStopTracker(customer: Customer, lines: readonly StopLine[]): ExchangeTracker {
  const products = lines.map((line) => line.product);
  return createExchangeTracker({
    getProduct: createRowLookup('products', products),
    getCustomer: () => customer,
    lines,
  });
}

interface EmptiesRowProps {
  count: number;
  maxCount: number;
  /** Tells apart the rows of a stop that has several. */
  productName?: string;
  /** Omitted for a count that cannot be changed. */
  onChange?: (count: number) => void;
}

export function EmptiesRow({
  count,
  maxCount,
  productName,
  onChange,
}: EmptiesRowProps): ReactElement {
  const t = useTranslate();
  const label = [t('returnables.empties'), productName].filter(Boolean).join(' · ');
  return (
    <Row>
      <Icon name="swap-vertical-outline" />
      <Fill>
        <Typography variant="bodyStrong">{label}</Typography>
      </Fill>
      {onChange ? (
        <QuantityStepper label={label} value={count} max={maxCount} onChange={onChange} />
      ) : (
        <Typography variant="heading">{count}</Typography>
      )}
    </Row>
  );
}

type ExchangeStop = Pick<Stop, 'customer' | 'lines'>;

interface PlannedExchange {
  line: StopLine;
  shownCount: number;
  maxCount: number;
}

/** What Delivered would take back on each pending line. */
function listPlannedExchanges({ customer, lines }: ExchangeStop): PlannedExchange[] {
  const tracker = createStopTracker(customer, lines);
  return lines
    .filter((line) => line.status === 'pending')
    .flatMap((line) => {
      const maxCount = tracker.countEmpties(line);
      const shownCount = tracker.deliverLine({ ...line, deliveredQty: getPlannedQuantity(line) });
      return shownCount === null ? [] : { line, shownCount, maxCount };
    });
}

interface EmptiesStepperProps {
  stop: ExchangeStop;
  isEditable: boolean;
}

/** Renders nothing unless a pending line of the stop exchanges containers. */
export function EmptiesStepper(props: EmptiesStepperProps): ReactElement | null {
  const [exchange] = listPlannedExchanges(props.stop);
  return exchange ? <ExchangeRows {...props} date={exchange.line.date} /> : null;
}

function ExchangeRows({
  stop,
  isEditable,
  date,
}: EmptiesStepperProps & { date: string }): ReactElement[] {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const saveEmpties = useService(planEmpties);
  const exchanges = listPlannedExchanges({ ...stop, customer: useHolderOn(stop.customer, date) });

  function changeCount(exchange: PlannedExchange, count: number): void {
    saveEmpties({ ...exchange, difference: count - exchange.shownCount }).catch((error: unknown) =>
      showToast(getErrorMessage(error), 'danger'),
    );
  }

  return exchanges.map((exchange) => (
    <EmptiesRow
      key={exchange.line.id}
      count={exchange.shownCount}
      maxCount={exchange.maxCount}
      productName={exchanges.length > 1 ? exchange.line.product.name : undefined}
      onChange={isEditable ? (count) => changeCount(exchange, count) : undefined}
    />
  ));
}
