import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageRow } from '../../../components/attachments/ImageRow';
import { DetailRow } from '../../../components/DetailRow';
import { mergeAttachments } from '../../../domain/attachments/attachmentItems';
import { getPhotoOwner } from '../../../domain/routes/photoOwner';
import type { Answer, StopTarget } from '../../../domain/routes/types';
import { useRecord } from '../../../hooks/useRecord';
import { useUploads } from '../../../hooks/useUploads';
import { joinDetails } from '../../../i18n/createFormatter';
import { describeAnswer } from '../routeText';

interface AnswerRowProps {
  target: StopTarget;
  answer: Answer;
}

/** Renders nothing while the photo is neither on this device nor on the server. */
function AnswerPhoto({ target, answer }: AnswerRowProps): ReactElement | null {
  const owner = getPhotoOwner(target);
  const attachments = useRecord(owner.ownerType, owner.ownerId).data?.attachments ?? [];
  const photo = mergeAttachments(owner, attachments, useUploads()).find(
    ({ localId }) => localId === answer.value,
  );
  return photo ? <ImageRow item={photo} /> : null;
}

export function AnswerRow({ target, answer }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, text, isFailed } = answer;
  return (
    <>
      <DetailRow
        label={text}
        value={joinDetails(
          describeAnswer(answer, t),
          isFailed && type !== 'passFail' && t('routes.summary.failed'),
        )}
        color={isFailed ? 'danger' : 'text'}
      />
      {type === 'photo' && <AnswerPhoto target={target} answer={answer} />}
    </>
  );
}
