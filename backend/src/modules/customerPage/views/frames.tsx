import type { ComponentChildren, VNode } from 'preact';
import type { Business } from '../../../domain/business.ts';
import { LANGUAGES, type Language } from '../../../domain/enums.ts';
import { PageLayout } from '../../../pages/layout.tsx';
import { PAGE_TEXTS, type PageTexts } from '../texts/index.ts';
import { CUSTOMER_PAGE_STYLES } from './assets.ts';

interface PageFrameProps {
  language: Language;
  title: string;
  children: ComponentChildren;
}

/** A link's preview is made from the head, so `title` never names the customer. */
export function PageFrame({ language, title, children }: PageFrameProps): VNode {
  const { description } = PAGE_TEXTS[language];
  const head = (
    <>
      <meta name="robots" content="noindex, nofollow" />
      <meta name="description" content={description} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      {/* An empty icon saves the request for /favicon.ico. */}
      <link rel="icon" href="data:," />
      <style dangerouslySetInnerHTML={{ __html: CUSTOMER_PAGE_STYLES }} />
    </>
  );
  return (
    <PageLayout language={language} title={title} head={head}>
      {children}
    </PageLayout>
  );
}

export function PreviewPage({
  business,
}: {
  business: Pick<Business, 'name' | 'language'>;
}): VNode {
  return (
    <PageFrame language={business.language} title={business.name}>
      <p class="card">{PAGE_TEXTS[business.language].description}</p>
    </PageFrame>
  );
}

interface MessagePageProps {
  language: Language;
  message: keyof PageTexts['messages'];
}

/** Names no business or customer, and so has the message in every language. */
export function MessagePage({ language, message }: MessagePageProps): VNode {
  return (
    <PageFrame language={language} title={PAGE_TEXTS[language].messages[message].title}>
      {LANGUAGES.map((code) => {
        const { title, body } = PAGE_TEXTS[code].messages[message];
        return (
          <p class="card" lang={code}>
            {code !== language && <b>{title}</b>}
            {body}
          </p>
        );
      })}
    </PageFrame>
  );
}
