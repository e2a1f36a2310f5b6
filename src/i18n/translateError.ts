import { CONTAINER_TYPES } from '@domain/enums';
import { VALIDATION_CODES, type ValidationCode } from '@domain/errorCodes';
import { formatRupees } from '@domain/money';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AppErrorCode } from '../api/appError';
import { errors } from './en/errors';

const codedErrorSchema = z.object({ code: z.string() });
const detailedErrorSchema = z.object({
  details: z
    .object({
      type: z.enum(CONTAINER_TYPES),
      heldCount: z.number(),
      depositPaise: z.number(),
      retryAfterSeconds: z.number(),
      isSentForReview: z.boolean(),
      issues: z.array(z.object({ message: z.string() })),
    })
    .partial(),
});

function isAppErrorCode(code: string): code is AppErrorCode {
  return Object.hasOwn(errors.codes, code);
}

export function isValidationCode(message: string | undefined): message is ValidationCode {
  return VALIDATION_CODES.some((code) => code === message);
}

/** Returns UNEXPECTED for a value without a code, and for a code that a newer server added. */
function parseErrorCode(error: unknown): AppErrorCode {
  const code = codedErrorSchema.safeParse(error).data?.code;
  return code !== undefined && isAppErrorCode(code) ? code : 'UNEXPECTED';
}

/** Describes any thrown value from its `code` and `details`. Its `message` is never shown. */
export function translateError(t: TFunction, error: unknown): string {
  const code = parseErrorCode(error);
  const { type, heldCount, depositPaise, retryAfterSeconds, isSentForReview, issues } =
    detailedErrorSchema.safeParse(error).data?.details ?? {};
  const validationCode = issues?.map((issue) => issue.message).find(isValidationCode);

  if (isSentForReview) return t('errors.codes.SENT_FOR_REVIEW');
  if (validationCode) return t(`validation.${validationCode}`);
  if (code === 'RETURN_EXCEEDS_HELD' && heldCount !== undefined) {
    const containers = type ? t(`common.containerCounts.${type}`, { count: heldCount }) : heldCount;
    return heldCount > 0
      ? t('errors.heldContainers', { count: heldCount, containers })
      : t('errors.noneHeld');
  }
  if (code === 'AMOUNT_EXCEEDS_DEPOSIT' && depositPaise !== undefined) {
    return t('errors.depositAmount', { amount: formatRupees(depositPaise) });
  }
  if (code === 'RATE_LIMITED' && retryAfterSeconds !== undefined) {
    return t('errors.retryAfterMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return t(`errors.codes.${code}`);
}
