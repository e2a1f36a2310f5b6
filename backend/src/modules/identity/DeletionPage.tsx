import type { ComponentChildren, VNode } from 'preact';
import type { Language } from '../../domain/enums.ts';
import { PageLayout } from '../../pages/layout.tsx';
import type { DeletionState } from './deletionService.ts';
import { DELETION_TEXTS } from './deletionTexts.ts';
import { OperatorContact, type OperatorPageProps } from './PrivacyPage.tsx';
import { PRIVACY_TEXTS } from './privacyTexts.ts';

interface StepProps {
  language: Language;
  state: DeletionState;
}

function StepForm({
  language,
  state,
  children,
}: StepProps & { children: ComponentChildren }): VNode {
  return (
    <form class="card" method="post" action={`?lang=${language}`}>
      <input type="hidden" name="step" value={state.step} />
      {children}
    </form>
  );
}

function DeletionStep({ language, state }: StepProps): VNode {
  const texts = DELETION_TEXTS[language];
  const errorMessage = state.error && (
    <p class="error" role="alert">
      {texts.errors[state.error]}
    </p>
  );
  switch (state.step) {
    case 'phone':
      return (
        <StepForm language={language} state={state}>
          <p>{texts.introduction}</p>
          <label>
            {texts.phoneLabel}
            <input
              name="phone"
              type="tel"
              autocomplete="tel-national"
              value={state.phone}
              required
            />
          </label>
          {errorMessage}
          <button>{texts.sendCode}</button>
        </StepForm>
      );
    case 'code':
      return (
        <StepForm language={language} state={state}>
          <input type="hidden" name="phone" value={state.phone} />
          <p>{texts.formatCodeSent(state.phone)}</p>
          <label>
            {texts.codeLabel}
            <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
          </label>
          {errorMessage}
          <button>{texts.submitCode}</button>
          <a href={`?lang=${language}`}>{texts.restart}</a>
        </StepForm>
      );
    case 'confirmation': {
      const { membership } = state;
      const formatWarning =
        membership?.member.role === 'owner' ? texts.formatOwnerWarning : texts.formatMemberWarning;
      return (
        <StepForm language={language} state={state}>
          <input type="hidden" name="token" value={state.token} />
          <h2>{texts.formatQuestion(state.phone)}</h2>
          {membership && <p>{formatWarning(membership.business.name)}</p>}
          <p class="error">{texts.irreversible}</p>
          <button class="danger">{texts.confirm}</button>
          <a href={`?lang=${language}`}>{texts.cancel}</a>
        </StepForm>
      );
    }
    case 'deleted':
    case 'noAccount':
      return (
        <p class="card" role="status">
          {texts[state.step]}
        </p>
      );
  }
}

export function DeletionPage({ language, config, state }: OperatorPageProps & StepProps): VNode {
  return (
    <PageLayout language={language} title={DELETION_TEXTS[language].title}>
      <DeletionStep language={language} state={state} />
      <OperatorContact language={language} config={config} />
      <a href={`/privacy?lang=${language}`}>{PRIVACY_TEXTS[language].title}</a>
    </PageLayout>
  );
}
