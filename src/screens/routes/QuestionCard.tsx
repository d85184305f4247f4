import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '../../components/attachments/PhotoField';
import { Card } from '../../components/Card';
import { SegmentedChoice } from '../../components/forms/SegmentedChoice';
import { TextField } from '../../components/forms/TextField';
import { MeasurementField } from '../../components/meters/MeasurementField';
import { WorkOrderOffer } from '../../components/meters/WorkOrderOffer';
import { isFailedAnswer } from '../../domain/routes/answerRules';
import { getPhotoOwner } from '../../domain/routes/photoOwner';
import type { AnswerInput, Question, StopTarget } from '../../domain/routes/types';
import { buildFailedAnswerRequest } from './routeText';

const MAX_TEXT_LENGTH = 2000;

const PASS_FAIL_OPTIONS = [
  { value: 'pass', tone: 'success' },
  { value: 'fail', tone: 'danger', icon: X },
  { value: 'notApplicable', tone: 'neutral', icon: Minus },
] as const;

interface QuestionCardProps {
  target: StopTarget;
  question: Question;
  input: AnswerInput;
  onChange: (changes: Partial<AnswerInput>) => void;
  error: string | undefined;
}

function AnswerField({
  target,
  question,
  input,
  onChange,
  error,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const hint = question.isRequired ? undefined : t('routes.question.optional');
  const field = { label: question.text, hint, error, value: input.text };
  const setText = (text: string | null): void => onChange({ text: text ?? '' });

  switch (question.type) {
    case 'passFail': {
      const options = PASS_FAIL_OPTIONS.map((option) => ({
        ...option,
        label: t(`routes.question.${option.value}`),
      }));
      return <SegmentedChoice {...field} options={options} onChange={setText} />;
    }
    case 'choice': {
      const options = (question.choices ?? []).map((value) =>
        isFailedAnswer(question, value)
          ? ({ value, label: value, tone: 'danger', icon: X } as const)
          : ({ value, label: value, tone: 'success' } as const),
      );
      return <SegmentedChoice {...field} options={options} onChange={setText} />;
    }
    case 'number':
      return (
        <MeasurementField
          {...field}
          unit={question.unit}
          limits={question}
          onChangeText={setText}
        />
      );
    case 'text':
      return <TextField {...field} multiline maxLength={MAX_TEXT_LENGTH} onChangeText={setText} />;
    case 'photo':
      return (
        <PhotoField
          {...field}
          owner={getPhotoOwner(target)}
          value={input.text || null}
          onChange={setText}
        />
      );
  }
}

/** One question of any type. A failed answer adds a note and offers a work order. */
export function QuestionCard(props: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { target, question, input, onChange } = props;
  return (
    <Card gap="md">
      <AnswerField {...props} />
      {isFailedAnswer(question, input.text) && (
        <>
          <TextField
            label={t('routes.question.note')}
            hint={t('routes.question.optional')}
            value={input.note}
            maxLength={MAX_TEXT_LENGTH}
            onChangeText={(note) => onChange({ note })}
          />
          <WorkOrderOffer
            request={buildFailedAnswerRequest(target, { ...question, note: input.note.trim() }, t)}
          />
        </>
      )}
    </Card>
  );
}
