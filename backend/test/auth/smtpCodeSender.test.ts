import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { parseConfig, smsConfigSchema } from '../../src/platform/config.ts';
import { createSmtpCodeSender } from '../../src/gateways/smtpCodeSender.ts';
import { generatePhone, requestCode } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { startSmtpServer } from '../support/smtpServer.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer({ environment: { CODE_REQUESTS_PER_PHONE_PER_HOUR: '2' } });

/** Routes the server's codes through the production sender to a local SMTP server. */
async function useSmtpServer(smtpOptions = {}, environment = {}) {
  const smtpServer = await startSmtpServer(smtpOptions);
  const config = parseConfig(smsConfigSchema, {
    SMTP_URL: smtpServer.url,
    SMS_FROM: 'codes@pheri.example',
    SMS_RECIPIENT_TEMPLATE: '91{phone}@sms.example',
    ...environment,
  });
  const sendCode = vi
    .spyOn(server.codeSender, 'sendCode')
    .mockImplementation(createSmtpCodeSender(config).sendCode);
  onTestFinished(async () => {
    sendCode.mockRestore();
    await smtpServer.stop();
  });
  return smtpServer;
}

const refuseRecipient = {
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`No route to ${address}`)),
};

function postCodeRequest(phone) {
  return createApiClient(server).post('/auth/request-code', { phone });
}

describe('with a working SMTP server', () => {
  it('addresses the message by the recipient template', async () => {
    const smtpServer = await useSmtpServer();

    await postCodeRequest('9876543210').expect(204);

    expect(smtpServer.messages[0].recipients).toEqual(['919876543210@sms.example']);
  });

  it.each([
    ['', undefined],
    [undefined, 'Pheri'],
    ['91{phone} 1107000000000000001', '919876500001 1107000000000000001'],
  ])('sends SMS_SUBJECT=%j as the subject %j', async (setting, expectedSubject) => {
    const smtpServer = await useSmtpServer({}, { SMS_SUBJECT: setting });

    await server.codeSender.sendCode('9876500001', '123456');

    expect(smtpServer.messages[0].source.match(/^Subject: ?(.*)$/m)?.[1]).toBe(expectedSubject);
  });

  it('mails a fixed recipient, with the phone in the body', async () => {
    const smtpServer = await useSmtpServer(
      {},
      { SMS_RECIPIENT_TEMPLATE: 'send@sms.example', SMS_BODY_TEMPLATE: 'to:91{phone} text:{code}' },
    );

    await server.codeSender.sendCode('9876500001', '123456');

    expect(smtpServer.messages).toEqual([
      {
        recipients: ['send@sms.example'],
        source: expect.stringMatching(/^to:919876500001 text:123456$/m),
      },
    ]);
  });

  it('sends a working code in the configured text', async () => {
    const smtpServer = await useSmtpServer({}, { SMS_BODY_TEMPLATE: 'OTP {code} for Pheri' });
    const phone = generatePhone();
    await postCodeRequest(phone);

    const [, code] = smtpServer.messages[0].source.match(/^OTP (\d{6}) for Pheri$/m);

    await createApiClient(server).post('/auth/verify', { phone, code }).expect(200);
  });
});

describe('with a failing SMTP server', () => {
  it('answers CODE_SEND_FAILED when it is down', async () => {
    const smtpServer = await useSmtpServer();
    await smtpServer.stop();

    const { body } = await postCodeRequest(generatePhone());

    expect(body).toMatchObject({ status: 503, code: 'CODE_SEND_FAILED' });
  });

  it.each([
    ['never greets', { onConnect: () => {} }],
    ['never acknowledges the message', { onData: (stream) => stream.resume() }],
    ['refuses the recipient', refuseRecipient],
  ])('answers CODE_SEND_FAILED when it %s', async (_behaviour, smtpOptions) => {
    await useSmtpServer(smtpOptions, { SMTP_TIMEOUT_MS: '400' });

    const { body } = await postCodeRequest(generatePhone());

    expect(body).toMatchObject({ status: 503, code: 'CODE_SEND_FAILED' });
  });

  it('logs the failure without the phone number', async () => {
    await useSmtpServer(refuseRecipient);

    await postCodeRequest('9822011111');

    expect(server.logLines.join()).toContain('"responseCode":550');
    expect(server.logLines.join()).not.toContain('9822011111');
  });

  it('keeps the earlier code valid', async () => {
    const phone = generatePhone();
    const code = await requestCode(server, phone);
    await useSmtpServer(refuseRecipient);

    await postCodeRequest(phone).expect(503);

    await createApiClient(server).post('/auth/verify', { phone, code }).expect(200);
  });

  it("does not count a failed send against the phone's limit", async () => {
    const phone = generatePhone();
    await useSmtpServer(refuseRecipient);
    await postCodeRequest(phone).expect(503);
    await postCodeRequest(phone).expect(503);

    await useSmtpServer();

    await postCodeRequest(phone).expect(204);
  });
});
