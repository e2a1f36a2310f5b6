import { UNITS } from '@domain/enums';
import { getQuestionId, IMPORT_ANSWERS } from '@domain/importCodes';
import { IMPORT_FIELD_TITLES, IMPORT_FIELDS } from '@domain/importFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardContainer, SelectField } from '../../components';
import { useLanguage } from '../../hooks';
import type { ImportSummary } from '../../hooks/queries/spreadsheets';
import { CollapsedList } from './CollapsedList';
import type { ImportAnswers } from './importFile';

type Question = ImportSummary['questions'][number];

interface QuestionsCardProps {
  title: string;
  questions: readonly Question[];
  onAnswer: (answers: ImportAnswers) => void;
}

function canRepeatAnswer({ kind, answer }: Question, questions: readonly Question[]): boolean {
  const openQuestions = questions.filter(
    (other) =>
      other.kind === kind &&
      other.answer === null &&
      other.options.some(({ value }) => value === answer),
  );
  return openQuestions.length > 1;
}

export function QuestionsCard({
  title,
  questions,
  onAnswer,
}: QuestionsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useLanguage();
  if (questions.length === 0) return null;

  function translateValue(value: string): string {
    const field = IMPORT_FIELDS.customers.find((candidate) => candidate === value);
    if (field) return IMPORT_FIELD_TITLES[field][language];
    const answer = [...IMPORT_ANSWERS, ...UNITS].find((candidate) => candidate === value);
    return answer ? t(`dataImport.answers.${answer}`) : value;
  }

  function renderQuestion(question: Question): ReactElement {
    const { id, kind, row, detail, options, answer } = question;
    const subject = kind === 'sourceColumn' ? translateValue(question.subject) : question.subject;
    return (
      <>
        <SelectField
          label={t(`dataImport.questions.${kind}`, { subject, detail, row })}
          placeholder={t('dataImport.chooseAnswer')}
          options={options.map(({ value, label }) => ({
            value,
            label: label ?? translateValue(value),
          }))}
          value={answer}
          onChange={(value) => onAnswer({ [id]: value })}
        />
        {answer !== null && canRepeatAnswer(question, questions) && (
          <Button
            variant="ghost"
            label={t('dataImport.repeatAnswer')}
            onPress={() => onAnswer({ [getQuestionId(kind, '*')]: answer })}
          />
        )}
      </>
    );
  }

  return (
    <CardContainer title={title}>
      <CollapsedList items={questions} renderItem={renderQuestion} />
    </CardContainer>
  );
}
