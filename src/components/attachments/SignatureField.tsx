import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { mergeAttachments } from '../../domain/attachments/attachmentItems';
import { useCapture } from '../../hooks/useCapture';
import { useUploads } from '../../hooks/useUploads';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import type { AttachmentsProps } from './AttachmentsPanel';
import { ImageRow } from './ImageRow';

/** The signatures of `owner`, for a form. Each is saved on Accept, apart from the form's values. */
export function SignatureField({ owner, attachments }: AttachmentsProps): ReactElement {
  const { t } = useTranslation();
  const { captureSignature } = useCapture(owner);
  const signatures = mergeAttachments(owner, attachments, useUploads()).filter(
    ({ category }) => category === 'signature',
  );
  return (
    <ListCard title={t('attachments.signature.optional')}>
      {signatures.map((item) => (
        <ImageRow key={item.localId} item={item} />
      ))}
      <ListRow
        icon={Signature}
        tone="accent"
        title={t('attachments.signature.add')}
        onPress={captureSignature}
      />
    </ListCard>
  );
}
