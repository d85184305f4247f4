import { eq, getTableColumns } from 'drizzle-orm';

import { attachments } from '../../../database/schema/attachments.js';
import { openMedia } from '../../attachments/mediaStorage.js';
import { selectDisplayName } from '../../auth/displayName.js';
import type { Block, CaptionedImage } from '../content.js';
import { joinDetails } from '../format.js';
import type { ReportContext } from '../reportDefinition.js';

type ImageRow = typeof attachments.$inferSelect & { authorName: string | null };

/** The byte limits keep the report small enough to e-mail. */
const SECTIONS = {
  photo: { title: 'Photos', height: 190, maxByteCount: 12 * 1024 * 1024 },
  signature: { title: 'Sign-off', height: 90, maxByteCount: 2 * 1024 * 1024 },
};

/** Returns no bytes for an unreadable file, so that the report prints a notice in its position. */
async function readImage(mediaDirectory: string, contentHash: string): Promise<Buffer> {
  try {
    const file = await openMedia(mediaDirectory, contentHash);
    return Buffer.from(await file.arrayBuffer());
  } catch {
    return Buffer.alloc(0);
  }
}

async function loadImageBlock(
  { mediaDirectory, formatter }: ReportContext,
  allRows: ImageRow[],
  category: keyof typeof SECTIONS,
): Promise<Block> {
  const { title, height, maxByteCount } = SECTIONS[category];
  const rows = allRows.filter((row) => row.category === category);
  const images: CaptionedImage[] = [];
  let totalByteCount = 0;
  for (const { byteCount, contentHash, signerName, authorName, createdAt } of rows) {
    if (images.length > 0 && totalByteCount + byteCount > maxByteCount) break;
    totalByteCount += byteCount;

    const credit = signerName ? `Signed by ${signerName}` : authorName;
    images.push({
      content: await readImage(mediaDirectory, contentHash),
      caption: joinDetails(credit, formatter.formatDateTime(createdAt)),
    });
  }
  const subtitle =
    images.length < rows.length
      ? `The first ${images.length} of ${rows.length}. The rest are on the work order in Keyway.`
      : undefined;
  return { type: 'images', title, subtitle, height, images };
}

/** Returns the photos and the signatures. An unsigned work order gets lines to sign on paper. */
export async function loadImageBlocks(context: ReportContext, woId: string): Promise<Block[]> {
  const rows = await context.database
    .select({
      ...getTableColumns(attachments),
      authorName: selectDisplayName(attachments.createdBy),
    })
    .from(attachments)
    .where(eq(attachments.woId, woId))
    .orderBy(attachments.createdAt, attachments.localId);
  const isSigned = rows.some(({ category }) => category === 'signature');
  return [
    await loadImageBlock(context, rows, 'photo'),
    isSigned
      ? await loadImageBlock(context, rows, 'signature')
      : {
          type: 'blankFields',
          title: SECTIONS.signature.title,
          labels: ['Name', 'Signature', 'Date'],
        },
  ];
}
