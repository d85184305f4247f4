import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile, { type Row } from 'write-excel-file/node';

import { exportRecords, importCsv, runCommand, writeInputFile } from '../../../../test/cli.js';
import { testSite } from '../../../../test/factories.js';

const CLEAN_FILE = 'itemnum,description,unitCost\nB-1,"Seal, größe 2",12.5\nB-2,Belt,1400.25\n';
const EXPECTED_ITEMS = [
  { itemnum: 'B-1', description: 'Seal, größe 2', unitCost: '12.5' },
  { itemnum: 'B-2', description: 'Belt', unitCost: '1400.25' },
];

async function importWorkbook(type: string, sheets: Record<string, Row[]>, ...options: string[]) {
  const workbook = writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  );
  const file = writeInputFile(await workbook.toBuffer(), 'workbook.xlsx');
  return runCommand(['import', type, file, '--site', testSite.siteId, ...options]);
}

/** write-excel-file has no error cells, so this replaces the XML of cell B2 with Excel's for one. */
async function createWorkbookWithError(rows: Row[], errorCode: string) {
  const parts = unzipSync(await writeXlsxFile(rows).toBuffer());
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const errorCell = `<c r="B2" s="0" t="e"><f>Prices!B2</f><v>${errorCode}</v></c>`;
  const sheet = strFromU8(parts[sheetPath]!).replace(/<c r="B2".*?<\/c>/, errorCell);
  return Buffer.from(zipSync({ ...parts, [sheetPath]: strToU8(sheet) }));
}

describe('CSV', () => {
  it.each([
    ['commas', CLEAN_FILE],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['Windows line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['blank rows', CLEAN_FILE.replaceAll('\n', '\n\n,,\n')],
    ['a title row', `Parts; main store; March\n\n${CLEAN_FILE}`],
    ['a repeated header', CLEAN_FILE + CLEAN_FILE],
    [
      'semicolons and decimal commas',
      'itemnum;description;unitCost\nB-1;Seal, größe 2;12,5\nB-2;Belt;1.400,25',
    ],
    ['tabs', 'itemnum\tdescription\tunitCost\nB-1\tSeal, größe 2\t12.5\nB-2\tBelt\t$1,400.25'],
    ["Maximo's attribute names", CLEAN_FILE.replace(/.*/, 'ITEMNUM,DESCRIPTION,AVGCOST')],
    ['labels as headers', CLEAN_FILE.replace(/.*/, 'Part No., Name ,Unit cost')],
  ])('reads a file with %s', async (_form, content) => {
    await importCsv('items', [content]);

    expect(await exportRecords('items')).toMatchObject(EXPECTED_ITEMS);
  });

  it.each(['latin1', 'utf16le'] as const)('refuses %s with advice', async (encoding) => {
    const { errors } = await importCsv('items', Buffer.from(CLEAN_FILE, encoding));

    expect(errors).toContain('Save it from your spreadsheet as "CSV UTF-8"');
  });

  it('counts title rows, blank rows and line breaks in cells in a line number', async () => {
    const lines = ['Parts', '', 'Item,Name,Cost', 'B-1,"Two', 'lines",1', 'B-2,Belt,free'];

    const { errors } = await importCsv('items', lines);

    expect(errors).toContain('Line 6, column "Cost": "free" is not a number such as 1234.5.');
  });

  it('refuses a row whose unquoted separator shifted its cells', async () => {
    const lines = ['Item,Name,Cost,Min', 'B-1,Seal,3,', 'B-2,Belt,12,5,'];

    const { errors } = await importCsv('items', lines);

    expect(errors).toContain('Line 3: The row has 5 cells and the header 4.');
  });

  it('names the line of an unclosed quote', async () => {
    const { errors } = await importCsv('items', ['Item,Name', 'B-1,"Seal', 'B-2,Belt']);

    expect(errors).toContain('Line 2: a quoted cell is not closed correctly.');
  });

  it('refuses a formula error in a text column', async () => {
    const { errors } = await importCsv('items', ['Item,Name', 'B-1,#VALUE!']);

    expect(errors).toContain('Line 2, column "Name": "#VALUE!" is a formula error.');
  });

  it('refuses an empty file', async () => {
    expect(await importCsv('items', [])).toMatchObject({
      exitCode: 1,
      errors: 'The file is empty.',
    });
  });
});

describe('XLSX', () => {
  const seals = [
    ['Item', 'Name'],
    ['B-1', 'Seal'],
  ];
  const belts = [
    ['Item', 'Name'],
    ['B-2', 'Belt'],
  ];

  it('reads date and number cells without an option', async () => {
    await importWorkbook('workorders', {
      Jobs: [
        ['Work order', 'Description', 'Due', 'Duration'],
        [1001, 'Replace seal', new Date('2024-02-01T14:30:00Z'), 1.25],
      ],
    });

    expect(await exportRecords('workorders')).toMatchObject([
      { wonum: '1001', dueDate: '2024-02-01', dueTime: '14:30', estimatedHours: '1.25' },
    ]);
  });

  it.each(['#REF!', '#N/A', '#DIV/0!', '#NAME?'])('refuses a cell with %s', async (errorCode) => {
    await importCsv('items', [CLEAN_FILE]);
    const rows = [
      ['Item', 'Cost'],
      ['B-1', 0],
    ];
    const file = writeInputFile(await createWorkbookWithError(rows, errorCode), 'prices.xlsx');

    const { errors } = await runCommand(`import items ${file} --site ${testSite.siteId}`);

    expect(errors).toContain(`Line 2, column "Cost": "${errorCode}" is a formula error.`);
  });

  it('skips a sheet of notes', async () => {
    await importWorkbook('items', { 'Read me': [['Counted in March']], seals });

    expect(await exportRecords('items')).toMatchObject([{ itemnum: 'B-1' }]);
  });

  it('asks for --sheet when several sheets fit', async () => {
    const { errors } = await importWorkbook('items', { seals, belts });

    expect(errors).toBe('Choose a sheet with --sheet. The workbook has "seals", "belts".');
  });

  it.each(['Belts', '2'])('reads --sheet %s', async (sheet) => {
    await importWorkbook('items', { seals, belts }, '--sheet', sheet);

    expect(await exportRecords('items')).toMatchObject([{ itemnum: 'B-2' }]);
  });
});
