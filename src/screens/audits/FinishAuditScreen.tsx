import { CommonActions } from '@react-navigation/native';
import { without } from 'es-toolkit/array/without';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { SectionLabel } from '../../components/SectionLabel';
import { buildAuditRows, groupByOutcome } from '../../domain/audits/auditDraft';
import type { PayloadOf } from '../../domain/transactions/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGpsStamp } from '../../hooks/usePosition';
import { useQueuedTransaction } from '../../hooks/useQueuedTransaction';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import type { ScreenProps } from '../../navigation/types';
import { AuditLoader, type AuditScope } from './AuditLoader';
import { MissingAssets } from './MissingAssets';
import { OutcomeTiles } from './OutcomeTiles';
import { UnknownTagsCard } from './UnknownTagsCard';
import { useAuditDraft } from './useAuditDraft';

const MAX_NOTE_LENGTH = 2000;

interface FormValues {
  note: string;
  unknownTags: string[];
}

function FinishAuditForm({
  location,
  assets,
  localId,
}: AuditScope & { localId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { createUuid, getCurrentTime } = useAdapters();
  const getGpsStamp = useGpsStamp();
  const { saveChanges, errorMessage } = useSaveChanges();
  const { draft, buildDeletion } = useAuditDraft(location);
  const editedPayload = useQueuedTransaction('audit.finish', localId)?.payload;
  // Fixed when the form opens, so that the user saves exactly what they reviewed.
  const [review] = useState<PayloadOf<'audit.finish'>>(
    () =>
      editedPayload ?? {
        auditId: createUuid(),
        location: location.id,
        startedAt: draft?.startedAt ?? getCurrentTime().toISOString(),
        unknownTags: draft?.unknownTags,
        ...groupByOutcome(buildAuditRows(assets, draft)),
      },
  );
  const form = useForm<FormValues>({
    defaultValues: { note: review.note ?? '', unknownTags: review.unknownTags ?? [] },
  });

  function saveAudit({ note, unknownTags }: FormValues): Promise<boolean> {
    const stamp = localId ? undefined : getGpsStamp();
    const payload = { ...review, ...stamp, unknownTags, note: note.trim() || null };
    return saveChanges([{ kind: 'audit.finish', payload }], {
      successMessage: t('audits.finish.saved'),
      editedLocalId: localId,
      storedValues: localId ? undefined : buildDeletion(),
    });
  }

  /** Replaces the screens of the audit, so that Back does not start it again. */
  function openSummary(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'Audit' && name !== 'FinishAudit');
      const summaryRoute = {
        key: review.auditId,
        name: 'AuditSummary',
        params: { auditId: review.auditId },
      };
      return CommonActions.reset({
        ...state,
        routes: [...routes, summaryRoute],
        index: routes.length,
      });
    });
  }

  return (
    <FormScreen
      title={t(localId ? 'audits.finish.editTitle' : 'audits.finish.title')}
      form={form}
      submitLabel={t(localId ? 'assets.form.save' : 'audits.finish.title')}
      onSubmit={saveAudit}
      onSaved={localId ? undefined : openSummary}
      errorMessage={errorMessage}
    >
      <SectionLabel title={location.description} />
      <OutcomeTiles getCount={(outcome) => review[outcome].length} />
      {!localId && <MissingAssets missing={review.missing} assets={assets} />}
      <Controller
        control={form.control}
        name="unknownTags"
        render={({ field }) => (
          <UnknownTagsCard
            tags={field.value}
            onRemove={(tag) => field.onChange(without(field.value, tag))}
          />
        )}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="note"
          label={t('audits.finish.note')}
          hint={t('assets.form.optional')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </Card>
    </FormScreen>
  );
}

export function FinishAuditScreen({ route }: ScreenProps<'FinishAudit'>): ReactElement {
  const { t } = useTranslation();
  const { location, localId } = route.params;
  return (
    <AuditLoader
      location={location}
      title={t('audits.finish.title')}
      renderScreen={(scope) => <FinishAuditForm {...scope} localId={localId} />}
    />
  );
}
