import type { HttpError } from '../../../domain/httpError.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';

function buildHtml(title: string, sections: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>
      body { max-width: 28rem; margin: 0 auto; padding: 1.5rem; background: #F8FAFC; color: #1E293B; font: 1.05rem/1.6 system-ui, sans-serif; }
      section { margin-top: 1rem; padding: 1rem 1.25rem; border: 1px solid #E2E8F0; border-radius: 1rem; background: #FFFFFF; }
      strong { display: block; color: #0B5C56; font-size: 1.2rem; }
    </style>
  </head>
  <body>
    <main>${sections}
    </main>
  </body>
</html>`;
}

/** A customer's browser shows this. It is the same for every cause, so it reveals nothing. */
export const UNAVAILABLE_PAGE: FileResult = {
  status: 404,
  contentType: 'text/html',
  content: buildHtml(
    'Bill not available',
    `
      <section><strong>This bill link no longer works</strong>Please ask your vendor to send it again.</section>
      <section lang="hi"><strong>बिल का यह लिंक अब नहीं चलता</strong>कृपया अपने विक्रेता से दोबारा भेजने को कहें।</section>
      <section lang="mr"><strong>बिलाची ही लिंक आता चालत नाही</strong>कृपया तुमच्या विक्रेत्याला पुन्हा पाठवायला सांगा.</section>`,
  ),
};

export function createBusyPage({ status, details }: HttpError): FileResult {
  return {
    status,
    contentType: 'text/html',
    headers: { 'Retry-After': String(details?.retryAfterSeconds) },
    content: buildHtml(
      'Try again',
      `
      <section><strong>Many bills are being opened right now</strong>Please open this link again in a minute.</section>
      <section lang="hi"><strong>अभी बहुत सारे बिल खोले जा रहे हैं</strong>कृपया एक मिनट बाद यह लिंक फिर खोलें।</section>
      <section lang="mr"><strong>सध्या खूप बिले उघडली जात आहेत</strong>कृपया एका मिनिटाने ही लिंक पुन्हा उघडा.</section>`,
    ),
  };
}
