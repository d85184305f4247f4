import { omitBy } from 'es-toolkit/object/omitBy';
import { pick } from 'es-toolkit/object/pick';
import { isNil } from 'es-toolkit/predicate/isNil';

import type { ApiClient } from '../../api/ApiClient';
import { ConnectionError } from '../../api/errors';
import { REQUEST_TIMEOUT_MS } from '../../constants/config';
import type { Attachment, Upload } from '../../domain/attachments/types';

/** 80 kbit/s, a weak cellular link. */
const MIN_BYTES_PER_MS = 10;

function getTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS;
}

export async function sendUpload(api: ApiClient, upload: Upload, filePart: Blob): Promise<void> {
  const requiredFields = pick(upload, ['ownerType', 'ownerId', 'localId']);
  const optionalFields = omitBy(pick(upload, ['createdAt', 'signerName', 'lat', 'lon']), isNil);
  const multipartBody = new FormData();
  for (const [name, value] of Object.entries({ ...requiredFields, ...optionalFields })) {
    multipartBody.append(name, String(value));
  }
  multipartBody.append('file', filePart);

  await api.fetchData(
    (client) => client.POST('/attachments', { body: { ...requiredFields, file: upload.fileName } }),
    {
      multipartBody,
      timeoutMs: getTransferTimeoutMs(upload.byteCount),
      isExpectedBody: (body) => typeof body.remoteId === 'string',
    },
  );
}

export async function fetchContent(
  api: ApiClient,
  { remoteId, byteCount }: Attachment,
): Promise<Uint8Array> {
  const content = await api.fetchData(
    (client) =>
      client.GET('/attachments/{remoteId}', {
        params: { path: { remoteId } },
        parseAs: 'arrayBuffer',
      }),
    { timeoutMs: getTransferTimeoutMs(byteCount) },
  );
  if (content.byteLength !== byteCount) {
    throw new ConnectionError(`Received ${content.byteLength} bytes, expected ${byteCount}`);
  }
  return new Uint8Array(content);
}
