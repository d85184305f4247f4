import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildClerkProfile,
  buildItem,
  putItems,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { scanWithHardware } from '../../../../dev/testing/scanning';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';

beforeEach(async () => {
  const server = new FakeServer();
  server.profiles = [buildClerkProfile()];
  putItems(server.records, buildItem());
  await renderApp(await createSignedInDevice(server), {
    route: { name: 'TransferForm', params: { itemnum: 'BRG-6205' } },
  });
});

it('starts with the storeroom of the source bin as the destination', async () => {
  expect(
    await screen.findByRole('button', { name: 'To storeroom: Central store' }),
  ).toBeOnTheScreen();
});

it('says how to start a new bin when a scanned label is unknown', async () => {
  await scanWithHardware('Z-99');

  expect(await screen.findByRole('alert')).toHaveTextContent(/To start a new bin/);
});

it('refuses a transfer to the same bin beside the field, and keeps its input', async () => {
  await fillField('To bin', 'a-03-2');

  await pressButton('Transfer 1 each');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Must differ from the bin you take it from.',
  );
  expect(screen.getByLabelText('To bin')).toHaveDisplayValue('a-03-2');
});
