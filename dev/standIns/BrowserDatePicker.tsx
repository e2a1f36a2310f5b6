import { useState, type FormEvent, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '../../src/lib/device';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.date);

  function confirmDate(event: FormEvent): void {
    event.preventDefault();
    props.onConfirm(date);
  }

  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <div style={styles.backdrop}>
        <form data-testid="date-picker" style={styles.form} onSubmit={confirmDate}>
          <label style={styles.label}>
            {props.title}
            <input
              required
              type="date"
              value={date}
              min={props.minimumDate}
              max={props.maximumDate}
              style={styles.control}
              onChange={(event) => setDate(event.target.value)}
            />
          </label>
          <button type="submit" style={styles.control}>
            {props.confirmLabel}
          </button>
          <button type="button" style={styles.control} onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: { display: 'grid', placeItems: 'center', height: '100%', background: '#0008' },
  form: { display: 'grid', gap: 12, width: 240, padding: 24, borderRadius: 16, background: '#fff' },
  label: { display: 'grid', gap: 8, fontFamily: 'system-ui' },
  control: { minHeight: 48, fontSize: 16 },
};
