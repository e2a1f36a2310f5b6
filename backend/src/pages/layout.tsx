import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { z } from 'zod';
import { LANGUAGES, type Language } from '../domain/enums.ts';
import type { FileResponse, FileResult } from '../http/defineEndpoint.ts';
import { PAGE_STYLES } from './styles.ts';

const HTML_CONTENT_TYPE = 'text/html';
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', mr: 'मराठी' };
const BRAND_NAMES: Record<Language, string> = { en: 'Pheri', hi: 'फेरी', mr: 'फेरी' };

export const PAGE_RESPONSE: FileResponse = { contentTypes: [HTML_CONTENT_TYPE] };

export const pageLanguageSchema = z.object({ lang: z.enum(LANGUAGES).default('en') });

/** The drawing of assets/logo.svg. */
function Logo(): VNode {
  return (
    <svg viewBox="0 0 96 96" width="40" height="40" aria-hidden="true">
      <path
        d="M82.8 38.7A36 36 0 1 1 57.3 13.2"
        fill="none"
        stroke="#CCFBF1"
        stroke-width="5"
        stroke-linecap="round"
      />
      <circle cx="73.5" cy="22.5" r="7" fill="#F97316" />
      <path
        d="M39 26h18a2.5 2.5 0 0 1 0 5H39a2.5 2.5 0 0 1 0-5zM41 33h14v4l6 7q1 1.2 1 3v3H34v-3q0-1.8 1-3l6-7zM34 53h28v13a4 4 0 0 1-4 4H38a4 4 0 0 1-4-4z"
        fill="#FFFFFF"
      />
    </svg>
  );
}

interface PageLayoutProps {
  language: Language;
  title: string;
  /** Follows the shared styles. */
  head?: ComponentChildren;
  children: ComponentChildren;
}

/** A whole document that needs no JavaScript. Its language links set `?lang=` on the same path. */
export function PageLayout({ language, title, head, children }: PageLayoutProps): VNode {
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${BRAND_NAMES[language]}`}</title>
        <style dangerouslySetInnerHTML={{ __html: PAGE_STYLES }} />
        {head}
      </head>
      <body>
        <header>
          <div class="hero">
            <div class="top-bar">
              <Logo />
              <span class="brand">{BRAND_NAMES[language]}</span>
              <nav>
                {LANGUAGES.map((code) => (
                  <a
                    href={`?lang=${code}`}
                    lang={code}
                    aria-current={code === language ? 'page' : undefined}
                  >
                    {LANGUAGE_NAMES[code]}
                  </a>
                ))}
              </nav>
            </div>
            <h1>{title}</h1>
          </div>
        </header>
        <main>{children}</main>
      </body>
    </html>
  );
}

/** Escapes text and attributes. It does not check a URL's scheme, so start each `href` with a literal. */
export function renderPage(page: VNode, status = 200): FileResult {
  return {
    status,
    contentType: HTML_CONTENT_TYPE,
    content: `<!doctype html>${renderToString(page)}`,
  };
}
