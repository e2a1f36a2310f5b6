import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { FORM_BODY } from '../../http/schemas.ts';
import { PAGE_RESPONSE, pageLanguageSchema, renderPage } from '../../pages/layout.tsx';
import { DeletionPage } from './DeletionPage.tsx';
import { submitDeletionForm } from './deletionService.ts';
import { PrivacyPage } from './PrivacyPage.tsx';

export const accountPageEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/privacy',
    operationId: 'getPrivacyPage',
    summary: 'Get the privacy policy',
    access: 'public',
    query: pageLanguageSchema,
    response: PAGE_RESPONSE,
    handle: ({ query }, { config }) =>
      renderPage(<PrivacyPage language={query.lang} config={config} />),
  }),
  defineEndpoint({
    method: 'get',
    path: '/delete-account',
    operationId: 'getDeletionPage',
    summary: 'Get the page that deletes an account without the app',
    access: 'public',
    query: pageLanguageSchema,
    response: PAGE_RESPONSE,
    handle: ({ query }, { config }) =>
      renderPage(
        <DeletionPage language={query.lang} config={config} state={{ step: 'phone', phone: '' }} />,
      ),
  }),
  defineEndpoint({
    method: 'post',
    path: '/delete-account',
    operationId: 'submitDeletionForm',
    summary: "Submit one of the deletion page's forms, and get the next",
    access: 'public',
    query: pageLanguageSchema,
    body: FORM_BODY,
    response: PAGE_RESPONSE,
    async handle({ query, body }, request) {
      const state = await submitDeletionForm(request, new URLSearchParams(body.toString()));
      const page = <DeletionPage language={query.lang} config={request.config} state={state} />;
      return renderPage(page, state.error ? 422 : 200);
    },
  }),
];
