import { openAsset, openAudit } from './steps/assets';
import { takePhoto } from './steps/attachments';
import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { expect, test } from './support/test';

const HOIST_LOCATION_QUERY = "select location from assets where assetnum = 'H-801'";

test.describe('an auditor who is offline', () => {
  test.beforeEach(async ({ page, signIn, cutNetwork }) => {
    await signIn('auditor');
    await acceptOfflineInvitation(page);
    await cutNetwork();
    await getButton(page, 'Connection: Offline').waitFor();
  });

  test('acceptance check 9: an asset scanned in another location moves there after Sync', async ({
    page,
    restoreNetwork,
    scanWithCamera,
    queryDatabase,
  }) => {
    await openAudit(page, 'Blower house');

    await getButton(page, 'Scan assets').click();
    await scanWithCamera('H-801');
    await expect(page.getByText('Move here?')).toBeVisible();
    await getButton(page, 'Move here').click();
    await page.getByText('Moved here: H-801').waitFor();
    await getButton(page, 'Done').click();
    expect(await queryDatabase(HOIST_LOCATION_QUERY)).toEqual([{ location: 'SHOP' }]);
    await restoreNetwork();
    await getButton(page, 'Sync').click();

    await expect.poll(() => queryDatabase(HOIST_LOCATION_QUERY)).toEqual([{ location: 'BLOWER' }]);
  });

  test('acceptance check 11: a photo taken offline on an asset uploads after reconnecting', async ({
    page,
    restoreNetwork,
    queryDatabase,
  }) => {
    await openAsset(page, 'H-801');

    await openTab(page, 'Attachments');
    await getButton(page, 'Take photo').click();
    await takePhoto(page);
    await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
    await restoreNetwork();

    await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
    expect(
      await queryDatabase(
        "select mime from attachments where assetnum = 'H-801' and category = 'photo'",
      ),
    ).toEqual([{ mime: 'image/jpeg' }]);
  });

  test('an audit done offline survives a restart and syncs whole', async ({
    page,
    restoreNetwork,
    restartApp,
    scanWithHardware,
    queryDatabase,
  }) => {
    await openAudit(page, 'Blower house');
    await scanWithHardware('B-201');
    await scanWithHardware('RNT-77');
    await scanWithHardware('P-601');
    await getButton(page, 'Move here').click();
    await page.getByText('P-601 · Sludge pump 1', { exact: true }).waitFor();

    await restartApp();
    await openAudit(page, 'Blower house');
    await expect(page.getByText('3 of 5 found')).toBeVisible();
    await scanWithHardware('B-202');
    await getButton(page, /^Aeration blower 2.*Found$/).click();
    await getButton(page, /^Edit details and classification/).click();
    await page.getByLabel('Air flow').fill('1525');
    await getButton(page, 'Use my position').click();
    await expect(page.getByLabel('Latitude')).toHaveValue('41.688900');
    await getButton(page, 'Save changes').click();
    await getButton(page, 'Finish').click();
    await page.getByLabel('Note').fill('Blower 3 is out for repair');
    await getButton(page, 'Finish audit').click();
    await page.getByText('Audit summary').waitFor();
    await restoreNetwork();
    await getButton(page, 'Sync').click();

    const auditQuery = `select found_count, moved_count, missing_count, unknown_tags, lat
    from audits where note = 'Blower 3 is out for repair'`;
    await expect
      .poll(() => queryDatabase(auditQuery))
      .toEqual([
        {
          found_count: 2,
          moved_count: 2,
          missing_count: 1,
          unknown_tags: ['RNT-77'],
          lat: 41.6889,
        },
      ]);
    const assetQuery = `select assetnum, missing_since is not null as is_missing, lat, attributes -> 0 ->> 'value' as flow
    from assets where location = 'BLOWER' order by assetnum`;
    expect(await queryDatabase(assetQuery)).toMatchObject([
      { assetnum: 'B-201', is_missing: false },
      { assetnum: 'B-202', flow: '1525', lat: 41.6889 },
      { assetnum: 'B-203', is_missing: true },
      { assetnum: 'P-601' },
      { assetnum: 'P-601-M' },
    ]);
  });
});

test('the map leads from a cluster to directions and to the record', async ({ page, signIn }) => {
  await signIn('auditor');
  await getButton(page, 'Map').click();

  await getButton(page, /^Group of [2-8]$/)
    .first()
    .click();
  await getButton(page, /^Directions to /)
    .first()
    .click();
  await expect(page.getByRole('dialog', { name: 'Maps app' })).toBeVisible();
  await getButton(page, 'Return to Keyway').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Assets').click();
  await getButton(page, 'SOLIDS Solids handling').click();
  await getButton(page, 'Open').click();

  await expect(page.getByRole('heading', { name: 'Solids handling' })).toBeVisible();
});
