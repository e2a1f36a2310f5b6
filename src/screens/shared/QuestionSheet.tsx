import {
  Fragment,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BottomSheet, Button, Typography } from '../../components';

type ButtonProps = ComponentProps<typeof Button>;

/** Null means that the user closed the sheet. */
export type AnswerHandler<Answer> = (answer: Answer | null) => void;

export type AskQuestion = <Answer>(
  renderSheet: (onAnswer: AnswerHandler<Answer>) => ReactElement,
) => Promise<Answer | null>;

interface AnswerOption<Answer> extends Pick<ButtonProps, 'label' | 'variant'> {
  value: Answer;
}

interface Question<Answer> {
  title: string;
  message: string;
  /** Entries that are false are omitted. The first of the others is the main action. */
  options: readonly (AnswerOption<Answer> | false)[];
}

interface QuestionSheetProps<Answer> extends Question<Answer> {
  onAnswer: AnswerHandler<Answer>;
  children?: ReactNode;
}

export function QuestionSheet<Answer>({
  title,
  message,
  options,
  onAnswer,
  children,
}: QuestionSheetProps<Answer>): ReactElement {
  return (
    <BottomSheet
      title={title}
      onClose={() => onAnswer(null)}
      footer={options
        .filter((option) => option !== false)
        .map(({ label, variant, value }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant ?? (index === 0 ? 'primary' : 'outline')}
            onPress={() => onAnswer(value)}
          />
        ))}
    >
      <Typography>{message}</Typography>
      {children}
    </BottomSheet>
  );
}

interface Confirmation extends Pick<ButtonProps, 'variant'> {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface QuestionPrompts {
  /** Shows a custom sheet. */
  askQuestion: AskQuestion;
  askChoice: <Answer>(question: Question<Answer>) => Promise<Answer | null>;
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

/** Lets a submit handler await an answer. The caller renders `questionSheet`. */
export function useQuestion(): QuestionPrompts & { questionSheet: ReactNode } {
  const { t } = useTranslation();
  const [questionSheet, setQuestionSheet] = useState<ReactNode>(null);
  // The count is the sheet's key, so that consecutive questions do not share component state.
  const questionCountRef = useRef(0);

  const askQuestion: AskQuestion = (renderSheet) =>
    new Promise((resolve) => {
      const sheet = renderSheet((answer) => {
        setQuestionSheet(null);
        resolve(answer);
      });
      Keyboard.dismiss();
      questionCountRef.current += 1;
      setQuestionSheet(<Fragment key={questionCountRef.current}>{sheet}</Fragment>);
    });

  function askChoice<Answer>(question: Question<Answer>): Promise<Answer | null> {
    return askQuestion((onAnswer) => <QuestionSheet {...question} onAnswer={onAnswer} />);
  }

  async function askConfirmation({
    confirmLabel,
    variant,
    ...texts
  }: Confirmation): Promise<boolean> {
    const options = [
      { label: confirmLabel, value: true, variant },
      { label: t('common.cancel'), value: false },
    ];
    return (await askChoice({ ...texts, options })) ?? false;
  }

  return { askQuestion, askChoice, askConfirmation, questionSheet };
}
