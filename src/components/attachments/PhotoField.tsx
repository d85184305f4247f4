import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentOwner } from '../../domain/attachments/types';
import { useCapture } from '../../hooks/useCapture';
import { useUploads } from '../../hooks/useUploads';
import { Button } from '../Button';
import { Field, type FieldProps } from '../forms/Field';
import { ImageRow } from './ImageRow';

interface PhotoFieldProps extends FieldProps {
  owner: AttachmentOwner;
  /** The `localId` of the photo, which is also an attachment of `owner`. */
  value: string | null;
  onChange: (localId: string) => void;
}

export function PhotoField({
  owner,
  value,
  onChange,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { takeOnePhoto } = useCapture(owner);
  const upload = useUploads().find(({ localId }) => localId === value);

  async function replacePhoto(): Promise<void> {
    const localId = await takeOnePhoto();
    if (localId) onChange(localId);
  }

  return (
    <Field {...fieldProps}>
      {upload && <ImageRow item={upload} />}
      <Button
        variant="outline"
        icon={Camera}
        label={t(value ? 'attachments.camera.retake' : 'attachments.takePhoto')}
        onPress={replacePhoto}
      />
    </Field>
  );
}
