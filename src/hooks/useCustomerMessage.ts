import type { Customer } from '@domain/customer';
import { buildWhatsAppUrl } from '@domain/phoneLinks';
import { useTranslation } from 'react-i18next';

import type { MessageContext } from '../i18n/customerMessages';
import { createFormatters } from '../i18n/formatters';
import { useDevice } from '../lib/DeviceContext';
import { useBusiness } from './useSession';

type OpenMessage = (
  recipient: Pick<Customer, 'phone' | 'language'>,
  buildText: (context: MessageContext) => string,
) => Promise<void>;

/**
 * Opens a message in the customer's language: in their WhatsApp chat, or in the share sheet if
 * they have no phone number. The user sends it. Rejects if neither can open.
 */
export function useCustomerMessage(): OpenMessage {
  const { i18n } = useTranslation();
  const device = useDevice();
  const business = useBusiness();

  return ({ phone, language }, buildText) => {
    const t = i18n.getFixedT(language ?? business.language);
    const text = buildText({ t, business, formatters: createFormatters(t, () => device.getNow()) });
    return phone ? device.openUrl(buildWhatsAppUrl(phone, text)) : device.shareText(text);
  };
}
