import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import {
  buildAnswerInputs,
  buildAnswerPayloads,
  type AnswerInputs,
} from '../../../domain/routes/draft';
import type { RouteStop } from '../../../domain/routes/types';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { RootParamList, ScreenProps } from '../../../navigation/types';
import { EmptyStopView } from '../EmptyStopView';
import { QuestionList } from '../QuestionList';
import { validateAnswer } from '../routeText';

function AnswersForm({
  stop,
  localId,
  payload: queuedPayload,
}: RootParamList['AnswersForm'] & { stop: RouteStop | undefined }): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, errorMessage } = useSaveChanges();
  const form = useForm({ defaultValues: { inputs: buildAnswerInputs(queuedPayload.answers) } });
  // The route can have lost the stop or its questions. Saving then removes the refused answers.
  const questions = stop?.questions ?? [];
  const validateInputs = (inputs: AnswerInputs): boolean =>
    !questions.some((question) => validateAnswer(question, inputs, t));
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'inputs', rules: { validate: validateInputs } });

  function saveAnswers({ inputs }: { inputs: AnswerInputs }): Promise<boolean> {
    const payload = { ...queuedPayload, answers: buildAnswerPayloads(questions, inputs) };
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
      {stop && (
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {stop.description}
        </AppText>
      )}
      {stop && questions.length > 0 ? (
        <QuestionList
          stop={stop}
          inputs={value}
          onChange={onChange}
          isValidated={fieldState.invalid}
        />
      ) : (
        <EmptyStopView />
      )}
    </FormScreen>
  );
}

export function AnswersFormScreen({ route: { params } }: ScreenProps<'AnswersForm'>): ReactElement {
  const { t } = useTranslation();
  const { routeId, seq } = params.payload;
  return (
    <FormLoader
      title={t('routes.stop.editAnswers')}
      read={useRecord('route', routeId)}
      renderForm={({ stops }) => (
        <AnswersForm {...params} stop={stops.find((stop) => stop.seq === seq)} />
      )}
    />
  );
}
