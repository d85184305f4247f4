import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../../../dev/testing/renderApp';
import { renderWorkOrder } from '../../../../dev/testing/renderWorkOrder';

const OWN_ENTRY = {
  localId: 'own-entry',
  laborCode: 'dana',
  laborName: 'Dana Okafor',
  hours: 2,
  startAt: '2024-03-04T08:00:00.000Z',
};

async function saveFollowUp(description: string) {
  await pressButton('Follow-up');
  await fillField('Description', description);
  await pressButton('Save work order');
}

it('opens an offline follow-up with a temporary number and its parent’s asset', async () => {
  await renderWorkOrder();

  await saveFollowUp('Replace the sleeve');

  await screen.findByRole('heading', { name: 'NEW-1' });
  expect(screen.getByText('Raw water pump 2')).toBeOnTheScreen();
});

it('opens a follow-up as a draft that awaits approval', async () => {
  await renderWorkOrder();

  await saveFollowUp('Replace the sleeve');

  expect(await screen.findByText('Draft until approved')).toBeOnTheScreen();
});

it('gives the next new work order the next temporary number', async () => {
  await renderWorkOrder();
  await saveFollowUp('Replace the sleeve');
  await screen.findByRole('heading', { name: 'NEW-1' });

  await saveFollowUp('Order a sleeve');

  expect(await screen.findByRole('heading', { name: 'NEW-2' })).toBeOnTheScreen();
});

it('refuses a blank description beside the field', async () => {
  await renderWorkOrder();

  await saveFollowUp('  ');

  expect(await screen.findByText('Say what needs doing.')).toBeOnTheScreen();
});

it('queues only the fields that an edit changed', async () => {
  const { getQueue } = await renderWorkOrder({ estimatedHours: 30, longDescription: 'Drive end' });
  await pressButton('Edit');
  await fillField('Description', 'Replace both seals');

  await pressButton('Save work order');

  await screen.findByRole('heading', { name: 'Replace both seals' });
  expect(getQueue()[0]?.payload).toHaveProperty('changedFields', {
    description: 'Replace both seals',
  });
});

it('shows a note that was added offline', async () => {
  await renderWorkOrder();
  await pressButton('Add note');
  await fillField('Note', 'Sleeve is scored');

  await pressButton('Save note');

  expect(await screen.findByText('Sleeve is scored')).toBeOnTheScreen();
});

it('saves a status with its note', async () => {
  const { getQueue } = await renderWorkOrder();
  await pressButton('Change status');
  await pressButton('Change with a note');
  await fillField('Note', 'Seal is on order');

  await pressButton('Save status');

  await screen.findByText('Put on hold for parts');
  expect(getQueue()).toMatchObject([{ payload: { status: 'WMATL', memo: 'Seal is on order' } }]);
});

it('ticks off a task', async () => {
  await renderWorkOrder({ tasks: [{ taskId: 10, description: 'Fit the seal', status: 'APPR' }] });
  await pressControl('tab', 'Tasks 0/1');

  await pressControl('checkbox', 'Fit the seal');

  expect(await screen.findByText('1 of 1 task done')).toBeOnTheScreen();
});

it('corrects an own labor entry that has synced', async () => {
  const { getQueue } = await renderWorkOrder({ labor: [OWN_ENTRY] });
  await pressControl('tab', 'Labor');
  await pressButton(/Dana Okafor/);
  await fillField('Hours', '3');

  await pressButton('Save labor');

  await screen.findByText('Total logged');
  expect(getQueue()).toMatchObject([
    { kind: 'labor.update', payload: { laborLocalId: 'own-entry', hours: 3 } },
  ]);
});

it('deletes an own labor entry after confirmation', async () => {
  await renderWorkOrder({ labor: [OWN_ENTRY] });
  await pressControl('tab', 'Labor');

  await pressButton('Delete 2 h of labor');
  await pressButton('Delete');

  expect(await screen.findByText('No labor logged')).toBeOnTheScreen();
});

it('offers no correction of a colleague’s labor', async () => {
  await renderWorkOrder({ labor: [{ ...OWN_ENTRY, laborCode: 'lee', laborName: 'Lee Marsh' }] });

  await pressControl('tab', 'Labor');

  expect(screen.queryByRole('button', { name: /Lee Marsh|Delete/ })).toBeNull();
});

describe('from Sync Center', () => {
  async function openEditor(title: RegExp) {
    await pressButton('Back');
    await pressControl('tab', /^Sync/);
    await pressButton(title);
    await pressButton('Edit');
  }

  it('edits a queued follow-up, which keeps its number and parent', async () => {
    const { workOrder, getQueue } = await renderWorkOrder();
    await saveFollowUp('Replace the sleeve');
    await screen.findByRole('heading', { name: 'NEW-1' });
    await pressButton('Back');
    await openEditor(/Raise follow-up/);

    await fillField('Description', 'Replace the shaft');
    await pressButton('Save work order');

    await screen.findByText('Raise follow-up “Replace the shaft”');
    expect(getQueue()).toMatchObject([
      { payload: { temporaryWonum: 'NEW-1', parentWoId: workOrder.id } },
    ]);
  });

  it('offers no Re-apply on a work order that another user has cancelled', async () => {
    const { server, workOrder } = await renderWorkOrder();
    await pressButton('Start work');
    await screen.findByRole('button', { name: 'Pause timer' });
    server.records.putRecords('workOrder', { ...workOrder, status: 'CAN', rowstamp: '99' });
    await pressButton('Back');
    await pressControl('tab', /^Sync/);

    await pressButton('Sync 1 change');

    await screen.findByText('Changed by another user');
    expect(screen.queryByRole('button', { name: 'Re-apply my change' })).toBeNull();
  });

  it('adds a field to a queued edit', async () => {
    const { getQueue } = await renderWorkOrder();
    await pressButton('Edit');
    await fillField('Description', 'Replace both seals');
    await pressButton('Save work order');
    await screen.findByRole('heading', { name: 'Replace both seals' });
    await openEditor(/Edit the details/);

    await fillField('Estimate', '4');
    await pressButton('Save work order');

    await screen.findByText('Edit the details');
    expect(getQueue()).toMatchObject([
      { payload: { changedFields: { description: 'Replace both seals', estimatedHours: 4 } } },
    ]);
  });
});
