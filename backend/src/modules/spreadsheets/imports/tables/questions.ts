import { getQuestionId } from '../../../../domain/importCodes.ts';
import type { Product } from '../../../../domain/product.ts';
import type { ImportError, ImportQuestion } from '../../shared/schemas.ts';
import type { Diagnostics } from './diagnostics.ts';

type QuestionOptions = ImportQuestion['options'];

interface QuestionInput extends Pick<ImportQuestion, 'kind' | 'subject' | 'options'> {
  /** Tells the questions of one kind apart, and is the same each time that the file is sent. */
  key: string | number;
  row?: number;
  detail?: string;
  /** The obvious answer, if there is one. */
  suggestion?: string | null;
}

/** Returns the request's answer, or else the suggestion. With neither, reports `error` and returns null. */
export function askQuestion(
  { answers, questions, errors }: Diagnostics,
  { key, row, detail = '', suggestion = null, ...question }: QuestionInput,
  error: ImportError,
): string | null {
  const id = getQuestionId(question.kind, key);
  const value = answers.get(id) ?? suggestion ?? answers.get(getQuestionId(question.kind, '*'));
  const answer = question.options.find((option) => option.value === value)?.value ?? null;
  questions.push({ ...question, id, row: row ?? null, detail, suggestion, answer });
  if (answer === null) errors.push({ ...error, questionId: id });
  return answer;
}

/** For values that the app translates. */
export function toOptions(values: readonly string[]): QuestionOptions {
  return values.map((value) => ({ value, label: null }));
}

export function toProductOptions(products: readonly Product[]): QuestionOptions {
  return products
    .filter((product) => product.active)
    .map(({ id, name, packSize, unit }) => ({
      value: id,
      label: packSize === 1 ? name : `${name} ${packSize} ${unit}`,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
