import {
  Fragment,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet, Button, Typography } from '../../components';

/** Null means that the user closed the sheet. */
export type AnswerHandler<Answer> = (answer: Answer | null) => void;

export type AskQuestion = <Answer>(
  renderSheet: (onAnswer: AnswerHandler<Answer>) => ReactElement,
) => Promise<Answer | null>;

/** Lets a submit handler await an answer. The caller renders `questionSheet`. */
export function useQuestion(): { askQuestion: AskQuestion; questionSheet: ReactNode } {
  const [questionSheet, setQuestionSheet] = useState<ReactNode>(null);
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
  return { askQuestion, questionSheet };
}

type AnswerOption<Answer> = Pick<ComponentProps<typeof Button>, 'label' | 'variant'> & {
  value: Answer;
};

export interface Question<Answer> {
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
