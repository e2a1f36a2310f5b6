import type { Language } from '../../../domain/enums.ts';
import { en, type PageTexts } from './en.ts';
import { hi } from './hi.ts';
import { mr } from './mr.ts';

export type { PageTexts };

export const PAGE_TEXTS: Record<Language, PageTexts> = { en, hi, mr };
