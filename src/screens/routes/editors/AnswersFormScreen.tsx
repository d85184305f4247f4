import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { FormScreen } from '../../../components/forms/FormScreen';
import { Screen } from '../../../components/layout/Screen';
import { ReadFallback } from '../../../components/ReadFallback';
import {
  buildAnswerInputs,
  buildAnswerPayloads,
  type AnswerInputs,
} from '../../../domain/routes/draft';
import type { RouteStop } from '../../../domain/routes/types';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { NothingToRecord, QuestionList } from '../QuestionList';
import { validateAnswer } from '../routeText';

function AnswersForm({
  stop,
  localId,
  payload: queuedPayload,
}: RootParamList['AnswersForm'] & { stop: RouteStop }): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const form = useForm({ defaultValues: { inputs: buildAnswerInputs(queuedPayload.answers) } });
  const validate = (inputs: AnswerInputs): boolean =>
    !stop.questions.some((question) => validateAnswer(question, inputs, t));
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'inputs', rules: { validate } });

  function saveAnswers({ inputs }: { inputs: AnswerInputs }): Promise<boolean> {
    const payload = { ...queuedPayload, answers: buildAnswerPayloads(stop.questions, inputs) };
    return saveChanges([{ kind: 'inspection.completeStop', payload }], { editedLocalId: localId });
  }

  return (
    <FormScreen
      title={t('routes.stop.editAnswers')}
      form={form}
      submitLabel={t('routes.stop.saveAnswers')}
      onSubmit={saveAnswers}
      errorMessage={errorMessage}
    >
      <AppText role="heading" variant="title">
        {stop.description}
      </AppText>
      <QuestionList
        stop={stop}
        inputs={value}
        onChange={onChange}
        isValidated={fieldState.invalid}
      />
    </FormScreen>
  );
}

export function AnswersFormScreen({ route: { params } }: ScreenProps<'AnswersForm'>): ReactElement {
  const { t } = useTranslation();
  const read = useRecord('route', params.payload.routeId);
  const stop = read.data?.stops.find(({ seq }) => seq === params.payload.seq);
  if (stop?.questions.length) return <AnswersForm {...params} stop={stop} />;
  return (
    <Screen title={t('routes.stop.editAnswers')}>
      {read.data ? <NothingToRecord /> : <ReadFallback read={read} />}
    </Screen>
  );
}
