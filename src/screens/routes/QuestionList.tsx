import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAnswerInput, type AnswerInputs } from '../../domain/routes/draft';
import type { RouteStop } from '../../domain/routes/types';
import { QuestionCard } from './QuestionCard';
import { validateAnswer } from './routeText';

interface QuestionListProps {
  stop: RouteStop;
  inputs: AnswerInputs;
  onChange: (inputs: AnswerInputs) => void;
  /** Shows the error of each invalid answer. */
  isValidated: boolean;
}

export function QuestionList({
  stop,
  inputs,
  onChange,
  isValidated,
}: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {stop.questions.map((question) => {
        const input = getAnswerInput(inputs, question);
        return (
          <QuestionCard
            key={question.questionId}
            target={stop}
            question={question}
            input={input}
            onChange={(changes) =>
              onChange({ ...inputs, [question.questionId]: { ...input, ...changes } })
            }
            error={isValidated ? validateAnswer(question, inputs, t) : undefined}
          />
        );
      })}
    </>
  );
}
