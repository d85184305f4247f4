import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { SubmitFormContext } from '../../../components/forms/useSubmitOnEnter';
import { Column, Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenHeaderProps } from '../../../components/layout/ScreenHeader';
import { MeterField } from '../../../components/meters/MeterField';
import { validateReading } from '../../../components/meters/meterText';
import type { Meter, ReadingInput } from '../../../domain/meters/types';
import {
  buildStopInput,
  findUnreadMeters,
  getReadingInput,
  hasNewReading,
  isInputComplete,
} from '../../../domain/routes/draft';
import { findNextSeq } from '../../../domain/routes/progress';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useOpenFormRegistration } from '../../../hooks/useOpenFormRegistration';
import { EmptyStopView } from '../EmptyStopView';
import { QuestionList } from '../QuestionList';
import { validateAnswer } from '../routeText';
import { SkipSheet } from './SkipSheet';
import { StopHeading } from './StopHeading';
import { useStopSubmission, type OpenStop } from './useStopSubmission';

export interface StopFormProps extends OpenStop {
  header: ScreenHeaderProps;
}

export function StopForm({ header, ...openStop }: StopFormProps): ReactElement {
  const { run, definition, meters } = openStop;
  const { t } = useTranslation();
  const playFeedback = useHapticFeedback();
  const skipSheet = useDisclosure();
  // The record already shows this form's result while the save is in flight.
  const [stop] = useState(openStop.stop);
  const saveInput = useStopSubmission({ ...openStop, stop });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [visitedMeterIds, setVisitedMeterIds] = useState<string[]>([]);
  const textInputs = useRef<Record<string, TextInput | null>>({});
  useOpenFormRegistration();

  const input = run.draft.inputs[stop.seq] ?? buildStopInput(stop);
  const invalidQuestion = definition.questions.find((question) =>
    validateAnswer(question, input.answers, t),
  );

  function getReadingError(meter: Meter): string | undefined {
    if (!hasNewReading(stop, input, meter)) return undefined;
    return validateReading(meter, getReadingInput(input, meter), t);
  }

  function setReading({ meterName }: Meter, reading: ReadingInput): void {
    run.setInput(stop.seq, { ...input, readings: { ...input.readings, [meterName]: reading } });
  }

  async function submitStop(): Promise<void> {
    const invalidMeter = meters.find(getReadingError);
    if (!invalidMeter && !invalidQuestion) return saveInput(input);
    setIsSubmitted(true);
    playFeedback('error');
    if (invalidMeter) textInputs.current[invalidMeter.id]?.focus();
  }

  /** The Enter key moves to the next unread number field, or to the next stop if nothing is blank. */
  function advanceFromMeter(meter: Meter): void {
    if (getReadingError(meter)) return;
    const nextMeter = findUnreadMeters(input, meters.slice(meters.indexOf(meter) + 1)).find(
      ({ type }) => type !== 'characteristic',
    );
    if (nextMeter) textInputs.current[nextMeter.id]?.focus();
    else if (isInputComplete(input, meters, definition.questions)) void submitStop();
  }

  const isLastStop = findNextSeq(run.inspection, stop.seq) === null;
  // The question may be scrolled out of view.
  const questionError =
    isSubmitted && invalidQuestion
      ? t('routes.stop.answerNeeded', { question: invalidQuestion.text })
      : null;
  const actionBar = (
    <Column gap="sm" isFlexible>
      <FormError message={questionError} />
      <Row>
        <Button variant="outline" label={t('routes.skip.action')} onPress={skipSheet.open} />
        <Button
          label={t(isLastStop ? 'routes.stop.review' : 'routes.stop.next')}
          onPress={submitStop}
          isFlexible
        />
      </Row>
    </Column>
  );

  return (
    <Screen {...header} actionBar={actionBar}>
      <StopHeading run={run} stop={stop} definition={definition} />
      {meters.map((meter) => (
        <MeterField
          key={meter.id}
          ref={(textInput) => {
            textInputs.current[meter.id] = textInput;
          }}
          meter={meter}
          value={getReadingInput(input, meter)}
          onChange={(reading) => setReading(meter, reading)}
          onBlur={() => setVisitedMeterIds((ids) => [...ids, meter.id])}
          onSubmitEditing={() => advanceFromMeter(meter)}
          error={
            isSubmitted || visitedMeterIds.includes(meter.id) ? getReadingError(meter) : undefined
          }
        />
      ))}
      <SubmitFormContext value={submitStop}>
        <QuestionList
          stop={definition}
          inputs={input.answers}
          onChange={(answers) => run.setInput(stop.seq, { ...input, answers })}
          isValidated={isSubmitted}
        />
      </SubmitFormContext>
      {meters.length + definition.questions.length === 0 && <EmptyStopView />}
      <SkipSheet
        isOpen={skipSheet.isOpen}
        onClose={skipSheet.close}
        title={t('routes.skip.title')}
        subtitle={definition.description}
        confirmLabel={t('routes.skip.confirm')}
        onSkip={(reason) => run.skipStop(stop.seq, reason)}
      />
    </Screen>
  );
}
