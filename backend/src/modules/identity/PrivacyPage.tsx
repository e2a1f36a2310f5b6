import type { VNode } from 'preact';
import type { Language } from '../../domain/enums.ts';
import { PageLayout } from '../../pages/layout.tsx';
import type { ServerConfig } from '../../platform/config.ts';
import { DELETION_TEXTS } from './deletionTexts.ts';
import { PRIVACY_TEXTS } from './privacyTexts.ts';

export interface OperatorPageProps {
  language: Language;
  config: Pick<ServerConfig, 'OPERATOR_NAME' | 'OPERATOR_EMAIL' | 'OPERATOR_PHONE'>;
}

export function OperatorContact({ language, config }: OperatorPageProps): VNode {
  const { OPERATOR_NAME, OPERATOR_EMAIL, OPERATOR_PHONE } = config;
  return (
    <section class="card">
      <h2>{PRIVACY_TEXTS[language].contactHeading}</h2>
      <p class="links">
        {OPERATOR_NAME}
        <a href={`mailto:${OPERATOR_EMAIL}`}>{OPERATOR_EMAIL}</a>
        {OPERATOR_PHONE && <a href={`tel:${OPERATOR_PHONE}`}>{OPERATOR_PHONE}</a>}
      </p>
    </section>
  );
}

export function PrivacyPage({ language, config }: OperatorPageProps): VNode {
  const texts = PRIVACY_TEXTS[language];
  return (
    <PageLayout language={language} title={texts.title}>
      <p>{texts.formatIntroduction(config.OPERATOR_NAME)}</p>
      {texts.sections.map(({ heading, points }) => (
        <section class="card">
          <h2>{heading}</h2>
          <ul>
            {points.map((point) => (
              <li>{point}</li>
            ))}
          </ul>
        </section>
      ))}
      <OperatorContact language={language} config={config} />
      <a href={`/delete-account?lang=${language}`}>{DELETION_TEXTS[language].title}</a>
    </PageLayout>
  );
}
