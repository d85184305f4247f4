import { Semaphore } from 'async-mutex';
import { pick } from 'es-toolkit/object/pick';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../../api/ApiClient';
import {
  deleteDownloadedFile,
  insertDownloadedFile,
  selectDownloadedFiles,
  type DownloadedFile,
} from '../../database/attachmentTables';
import { getLocalPath } from '../../domain/attachments/attachmentItems';
import type { Attachment } from '../../domain/attachments/types';
import type { UserContext } from '../context';
import { NotDownloadedError } from '../errors';
import { fetchContent } from './transfers';

/** A grid of thumbnails must leave bandwidth for the health probes and the user's saves. */
const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

/** The server's attachments on this device. Their content never changes, so each is fetched once. */
export class DownloadedFiles {
  readonly store = createStore<{ files: DownloadedFile[] }>(() => ({ files: [] }));
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
  private readonly downloadsByPath = new Map<string, Promise<void>>();

  constructor(
    private readonly context: UserContext,
    private readonly api: ApiClient,
  ) {}

  async load(): Promise<void> {
    this.store.setState({ files: await this.context.database.runQuery(selectDownloadedFiles) });
  }

  /** Returns the path of `attachment`, after downloading it if it is not on the device. */
  async ensureFile(attachment: Attachment): Promise<string> {
    const path = this.getPath(attachment);
    if (await this.context.adapters.files.hasFile(path)) return path;
    const { mode, isReachable } = this.context.connectionStore.getState();
    if (mode === 'offline' && !isReachable) {
      throw new NotDownloadedError(`No file at path "${path}"`);
    }

    const download =
      this.downloadsByPath.get(path) ??
      this.semaphore
        .runExclusive(() => this.downloadFile(attachment, path))
        .finally(() => this.downloadsByPath.delete(path));
    this.downloadsByPath.set(path, download);
    await download;
    return path;
  }

  async removeFiles(): Promise<void> {
    for (const file of this.store.getState().files) {
      await this.context.adapters.files.deleteFile(this.getPath(file));
      await this.context.database.runQuery((runner) => deleteDownloadedFile(runner, file.localId));
    }
    await this.load();
  }

  private async downloadFile(attachment: Attachment, path: string): Promise<void> {
    await this.context.adapters.files.writeFile(path, await fetchContent(this.api, attachment));
    const file = pick(attachment, ['localId', 'fileName', 'byteCount']);
    await this.context.database.runQuery((runner) => insertDownloadedFile(runner, file));
    await this.load();
  }

  private getPath(file: DownloadedFile): string {
    return getLocalPath(this.context.sessionStore.getState().profile.user.id, file);
  }
}
