import { createTransport } from 'nodemailer';
import type { SmsConfig } from '../platform/config.ts';
import type { CodeSender } from './gateways.ts';

/**
 * Mails the code to a mail-to-SMS gateway. The text is configuration, because Indian operators
 * deliver only messages that match a registered template.
 */
export function createSmtpCodeSender(config: SmsConfig): CodeSender {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: config.SMTP_TIMEOUT_MS,
    connectionTimeout: config.SMTP_TIMEOUT_MS,
    greetingTimeout: config.SMTP_TIMEOUT_MS,
    socketTimeout: config.SMTP_TIMEOUT_MS,
  });

  return {
    async sendCode(phone, code) {
      const fillTemplate = (template: string): string =>
        template.replaceAll('{phone}', phone).replaceAll('{code}', code);
      await transport.sendMail({
        from: config.SMS_FROM,
        to: fillTemplate(config.SMS_RECIPIENT_TEMPLATE),
        subject: fillTemplate(config.SMS_SUBJECT),
        text: fillTemplate(config.SMS_BODY_TEMPLATE),
      });
    },
  };
}
