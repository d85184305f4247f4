import { attachments } from '../../../src/database/schema/attachments.js';
import { storeMedia } from '../../../src/modules/attachments/mediaStorage.js';
import { getDemoInstant, MAIN_SITE, type DemoContext } from '../demoContext.js';
import { createDemoId } from '../random.js';
import { renderIntakeDrawing } from './intakeDrawing.js';
import {
  BLOWER_GUIDE,
  LOAD_TEST_PROCEDURE,
  PUMP_MANUAL,
  renderManual,
  SEAL_PROCEDURE,
} from './manuals.js';

interface DemoDocument {
  fileName: string;
  renderContent: () => Promise<Buffer>;
  owners: ({ woId: string } | { assetnum: string } | { location: string })[];
}

const DOCUMENTS: DemoDocument[] = [
  {
    fileName: 'Seal replacement procedure.pdf',
    renderContent: () => renderManual(SEAL_PROCEDURE),
    owners: [{ woId: createDemoId('workOrder/WO-1042') }],
  },
  {
    fileName: 'Intake piping drawing.pdf',
    renderContent: renderIntakeDrawing,
    owners: [
      { woId: createDemoId('workOrder/WO-1042') },
      { assetnum: 'P-102' },
      { location: 'INTAKE' },
    ],
  },
  {
    fileName: 'Raw water pump manual.pdf',
    renderContent: () => renderManual(PUMP_MANUAL),
    owners: [{ assetnum: 'P-101' }, { assetnum: 'P-102' }, { assetnum: 'P-103' }],
  },
  {
    fileName: 'Blower bearing guide.pdf',
    renderContent: () => renderManual(BLOWER_GUIDE),
    owners: [{ woId: createDemoId('workOrder/WO-1038') }, { assetnum: 'B-201' }],
  },
  {
    fileName: 'Load test procedure.pdf',
    renderContent: () => renderManual(LOAD_TEST_PROCEDURE),
    owners: [{ woId: createDemoId('workOrder/WO-1057') }, { assetnum: 'G-701' }],
  },
];

export async function seedAttachments({ database, mediaDirectory }: DemoContext): Promise<void> {
  for (const [index, { fileName, renderContent, owners }] of DOCUMENTS.entries()) {
    const content = await renderContent();
    const contentHash = await storeMedia(mediaDirectory, content);
    await database.insert(attachments).values(
      owners.map((owner, ownerIndex) => ({
        ...owner,
        remoteId: createDemoId(`attachment/${fileName}/${ownerIndex}`),
        localId: createDemoId(`upload/${fileName}/${ownerIndex}`),
        siteId: MAIN_SITE.siteId,
        category: 'document' as const,
        fileName,
        mime: 'application/pdf',
        byteCount: content.length,
        contentHash,
        createdBy: 'sam',
        createdAt: getDemoInstant(-1, 16 - index / 4),
      })),
    );
  }
}
