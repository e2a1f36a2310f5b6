import dayjs from 'dayjs';
import 'dayjs/locale/hi.js';
import 'dayjs/locale/mr.js';
import utc from 'dayjs/plugin/utc.js';
import type { Language } from '../../../../domain/enums.ts';

dayjs.extend(utc);

const DATE_FORMATS = { day: 'D', weekday: 'ddd', dayAndMonth: 'D MMMM', full: 'D MMMM YYYY' };

export function formatLocalDate(
  date: string,
  language: Language,
  format: keyof typeof DATE_FORMATS,
): string {
  return dayjs.utc(date).locale(language).format(DATE_FORMATS[format]);
}
