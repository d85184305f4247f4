import { differenceInDays } from 'date-fns/differenceInDays';
import { format } from 'date-fns/format';
import { noop } from 'es-toolkit/function/noop';
import { createStore } from 'zustand/vanilla';

import {
  deleteUpload,
  insertUpload,
  selectUploads,
  updateUpload,
} from '../../database/attachmentTables';
import { getLocalPath } from '../../domain/attachments/attachmentItems';
import type { AttachmentOwner, Upload } from '../../domain/attachments/types';
import type { Coordinates } from '../../platform/serviceAdapters';
import type { UserContext } from '../context';

/** By then the stored copy of the owner lists the attachment, or is too stale to be used. */
const DONE_RETENTION_DAYS = 14;

const FILE_TYPES = {
  photo: { extension: 'jpg', mime: 'image/jpeg' },
  signature: { extension: 'png', mime: 'image/png' },
};

export interface CaptureTarget {
  owner: AttachmentOwner;
  /** Chosen by a caller that refers to the attachment. Defaults to a new UUID. */
  localId?: string;
}

type CaptureDetails = Partial<Coordinates> & {
  category: keyof typeof FILE_TYPES;
  signerName?: string;
};

/** One user's photos and signatures, from capture until some time after their upload. */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));

  constructor(private readonly context: UserContext) {}

  async load(): Promise<void> {
    const { database, adapters } = this.context;
    const uploads = await database.runQuery(selectUploads);
    this.store.setState({ uploads });
    for (const upload of uploads) {
      const { localId, uploadState, uploadedAt } = upload;
      if (uploadState === 'uploading') await this.updateUpload(localId, { uploadState: 'pending' });
      if (
        uploadedAt &&
        differenceInDays(adapters.getCurrentTime(), uploadedAt) > DONE_RETENTION_DAYS
      ) {
        // A failed cleanup must not prevent sign-in, and the next start repeats it.
        await this.deleteUpload(upload).catch(noop);
      }
    }
  }

  /** `photoUri` is the camera's temporary file. It is left in place, so a failed call can be repeated. */
  addPhoto(target: CaptureTarget, photoUri: string, gpsStamp?: Coordinates): Promise<void> {
    const { images, files } = this.context.adapters;
    return this.addUpload(target, { category: 'photo', ...gpsStamp }, async (path) => {
      const { uri } = await images.compressPhoto(photoUri);
      await files.importFile(uri, path);
    });
  }

  addSignature(target: CaptureTarget, png: Uint8Array, signerName: string): Promise<void> {
    return this.addUpload(target, { category: 'signature', signerName }, (path) =>
      this.context.adapters.files.writeFile(path, png),
    );
  }

  retryUpload(localId: string): Promise<void> {
    return this.updateUpload(localId, { uploadState: 'pending', failureCount: 0, error: null });
  }

  async updateUpload(localId: string, values: Partial<Upload>): Promise<void> {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) =>
        upload.localId === localId ? { ...upload, ...values } : upload,
      ),
    }));
    // On a full disk the older state remains, and at worst an idempotent upload is repeated.
    await this.context.database
      .runQuery((runner) => updateUpload(runner, localId, values))
      .catch(noop);
  }

  async deleteUpload(upload: Upload): Promise<void> {
    await this.context.database.runQuery((runner) => deleteUpload(runner, upload.localId));
    this.store.setState(({ uploads }) => ({
      uploads: uploads.filter(({ localId }) => localId !== upload.localId),
    }));
    await this.context.adapters.files.deleteFile(this.getPath(upload));
  }

  getPath(file: Pick<Upload, 'localId' | 'fileName'>): string {
    return getLocalPath(this.context.sessionStore.getState().profile.user.id, file);
  }

  /** Writes the file before the row, so that no row ever refers to a missing file. */
  private async addUpload(
    target: CaptureTarget,
    details: CaptureDetails,
    writeFile: (path: string) => Promise<void>,
  ): Promise<void> {
    const { adapters, database, sessionStore } = this.context;
    const { extension, mime } = FILE_TYPES[details.category];
    const now = adapters.getCurrentTime();
    const localId = target.localId ?? adapters.createUuid();
    const fileName = `${details.category}-${format(now, 'yyyyMMdd-HHmmss')}.${extension}`;
    const path = this.getPath({ localId, fileName });
    await writeFile(path);

    const upload: Upload = {
      lat: null,
      lon: null,
      signerName: null,
      ...details,
      ...target.owner,
      localId,
      fileName,
      mime,
      byteCount: await adapters.files.getFileSize(path),
      createdByName: sessionStore.getState().profile.user.displayName,
      createdAt: now.toISOString(),
      uploadState: 'pending',
      failureCount: 0,
      error: null,
      uploadedAt: null,
    };
    try {
      await database.runQuery((runner) => insertUpload(runner, upload));
    } catch (error) {
      await adapters.files.deleteFile(path);
      throw error;
    }
    this.store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  }
}
