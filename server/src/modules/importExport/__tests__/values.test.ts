import { describe, expect, it } from 'vitest';

import { exportRecords, importCsv, runCommand } from '../../../../test/cli.js';
import { createAsset, createUser, testSite } from '../../../../test/factories.js';

/** Imports one work order per cell of the column `fieldName`, and returns what was stored. */
async function importColumn(fieldName: string, cells: string[], ...options: string[]) {
  const lines = cells.map((cell, index) => `WO-${index};Job;${cell}`);
  const result = await importCsv(
    'workorders',
    [`wonum;description;${fieldName}`, ...lines],
    ...options,
  );
  const records = await exportRecords('workorders');
  return { ...result, records, values: records.map((record) => record[fieldName]) };
}

function setChicagoTimeZone() {
  return runCommand(`sites update ${testSite.siteId} --time-zone America/Chicago`);
}

describe('dates', () => {
  it.each([
    '2024-03-25',
    '2024/3/25',
    '20240325',
    '25.03.2024',
    '3/25/24',
    '25-MAR-24',
    '25 March 2024',
    'Monday, March 25th, 2024',
    '3/25/2024 12:00:00 AM',
  ])('reads %s', async (cell) => {
    expect((await importColumn('dueDate', [cell])).values).toEqual(['2024-03-25']);
  });

  it('takes the order from another value of the column', async () => {
    const { values } = await importColumn('dueDate', ['01/02/2024', '25/03/2024']);

    expect(values).toEqual(['2024-02-01', '2024-03-25']);
  });

  it('refuses an ambiguous date and shows both readings', async () => {
    const { errors } = await importColumn('dueDate', ['01/02/2024']);

    expect(errors).toContain(
      'Line 2, column "dueDate": "01/02/2024" is ambiguous. Add --date-order dmy for 2024-02-01, or --date-order mdy for 2024-01-02.',
    );
  });

  it.each(['26/03/31', '26.03.31', '26-03-31'])(
    'refuses %s, whose year could be first or last',
    async (cell) => {
      expect((await importColumn('dueDate', [cell])).errors).toContain(
        'Add --date-order dmy for 2031-03-26, or --date-order ymd for 2026-03-31.',
      );
    },
  );

  it('reads a two-digit year as last when another value of the column shows that', async () => {
    const { values } = await importColumn('dueDate', ['26/03/31', '25/03/2031']);

    expect(values).toEqual(['2031-03-26', '2031-03-25']);
  });

  it('reads a two-digit year as first by --date-order', async () => {
    const { values } = await importColumn('dueDate', ['26/03/31'], '--date-order', 'ymd');

    expect(values).toEqual(['2026-03-31']);
  });

  it('does not take a day that its month lacks for a year', async () => {
    expect((await importColumn('dueDate', ['31/04/26'])).errors).toContain('is not a date.');
  });

  it('reads an ambiguous date by --date-order', async () => {
    const { values } = await importColumn('dueDate', ['01/02/2024'], '--date-order', 'mdy');

    expect(values).toEqual(['2024-01-02']);
  });

  it('refuses a column that mixes orders', async () => {
    const { errors } = await importColumn('dueDate', ['25/03/2024', '03/25/2024']);

    expect(errors).toContain('"03/25/2024" is not written like "25/03/2024"');
  });

  it.each(['2023-02-29', '45366', '1/2/202', '2024-03-25 25:00', 'soon'])(
    'refuses %s',
    async (cell) => {
      expect((await importColumn('dueDate', [cell])).errors).toContain(`"${cell}" is not a date.`);
    },
  );

  it.each([
    ['2024-01-15 2:30 PM', '2024-01-15T14:30:00-06:00'],
    ['2024-03-10 03:30', '2024-03-10T03:30:00-05:00'],
    ['2024-07-01T12:00:00Z', '2024-07-01T07:00:00-05:00'],
    ['2024-07-01 12:00:00.250+05:30', '2024-07-01T01:30:00.250-05:00'],
  ])('reads %s at a site in Chicago as %s', async (cell, expected) => {
    await setChicagoTimeZone();

    expect((await importColumn('reportedAt', [cell])).values).toEqual([expected]);
  });

  it("splits a due instant into the site's date and time", async () => {
    await setChicagoTimeZone();

    const { records } = await importColumn('dueDate', ['2024-07-02T03:00:00+00:00']);

    expect(records).toMatchObject([{ dueDate: '2024-07-01', dueTime: '22:00' }]);
  });

  it('does not shift a due date written as midnight UTC', async () => {
    await setChicagoTimeZone();

    const { records } = await importColumn('dueDate', ['2024-07-02T00:00:00Z']);

    expect(records).toMatchObject([{ dueDate: '2024-07-02', dueTime: '' }]);
  });
});

describe('numbers', () => {
  it.each(['1.5', '1,5', '1:30', '1:30:00', '1.5 h'])('reads %s as 1.5 hours', async (cell) => {
    expect((await importColumn('estimatedHours', [cell])).values).toEqual(['1.5']);
  });

  it('refuses an ambiguous number and shows both readings', async () => {
    const { errors } = await importColumn('estimatedHours', ['1.250']);

    expect(errors).toContain(
      '"1.250" is ambiguous. Add --decimal point for 1.25, or --decimal comma for 1250.',
    );
  });

  it('takes the separator from another value of the column', async () => {
    expect((await importColumn('estimatedHours', ['1.250', '2,5'])).values).toEqual([
      '1250',
      '2.5',
    ]);
  });

  it('reads an ambiguous number by --decimal', async () => {
    const { values } = await importColumn('estimatedHours', ['1.250'], '--decimal', 'point');

    expect(values).toEqual(['1.25']);
  });

  it('reads coordinates with three decimals, which cannot be thousands', async () => {
    const { records } = await importColumn('lat;lon', ['41,878;-87,629']);

    expect(records).toMatchObject([{ lat: '41.878', lon: '-87.629' }]);
  });

  it('refuses a number outside its range', async () => {
    expect((await importColumn('estimatedHours', ['-2'])).errors).toContain('"-2" is less than 0.');
  });

  it('refuses a cost that storing would round', async () => {
    const { errors } = await importCsv('items', ['Item,Name,Cost', 'B-1,Washer,0.125']);

    expect(errors).toContain('"0.125" has more than 2 decimals.');
  });

  it('reads N/A as blank and says so', async () => {
    const { values, output } = await importColumn('estimatedHours', ['N/A']);

    expect(values).toEqual(['']);
    expect(output).toContain('Line 2: "N/A" is read as a blank estimatedHours.');
  });
});

describe('choices', () => {
  it('reads a status as a code or as words', async () => {
    const { values } = await importColumn('status', [
      'inprg',
      'In Progress',
      'Waiting on Material',
    ]);

    expect(values).toEqual(['INPRG', 'INPRG', 'WMATL']);
  });

  it.each(['2', '2.0', 'high', 'P2', '2 - High'])('reads the priority %s', async (cell) => {
    expect((await importColumn('priority', [cell])).values).toEqual(['2']);
  });

  it.each(['-2', '6', '2 - Low'])('refuses the priority %s', async (cell) => {
    expect((await importColumn('priority', [cell])).errors).toContain('is not one of: 1 to 5');
  });

  it('reads a word of the source system by --translate', async () => {
    const { values } = await importColumn('status', ['wsch'], '--translate', 'status:WSCH=APPR');

    expect(values).toEqual(['APPR']);
  });
});

describe('codes', () => {
  it('finds a referenced record in any letter case', async () => {
    await createAsset({ assetnum: 'P-1' });

    expect((await importColumn('assetnum', ['p-1'])).values).toEqual(['P-1']);
  });

  it('finds an assignee by name', async () => {
    const { username } = await createUser('technician', { displayName: 'Ada Reyes' });

    expect((await importColumn('assignedTo', ['Ada Reyes'])).values).toEqual([username]);
  });

  it('refuses a name that two users share', async () => {
    await createUser('technician', { displayName: 'Ada Reyes' });
    await createUser('clerk', { displayName: 'Ada Reyes' });

    expect((await importColumn('assignedTo', ['Ada Reyes'])).errors).toContain('Use the code.');
  });

  it('refuses a barcode that a spreadsheet shortened', async () => {
    const { errors } = await importCsv('items', ['Item,Name,Barcode', 'B-1,Seal,4.00638E+12']);

    expect(errors).toContain('Format the column as text');
  });
});
