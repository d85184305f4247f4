import { screen } from '@testing-library/react-native';

import { buildRoute, createInspectorServer } from '../../../../dev/fakeServer/fixtures/routes';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { Route } from '../../../domain/routes/types';

async function openRouteList(...routes: Route[]) {
  const server = createInspectorServer();
  server.records.putRecords('route', ...routes);
  await renderApp(await createSignedInDevice(server), { route: { name: 'Routes' } });
}

it('explains an empty list', async () => {
  await openRouteList();

  expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
});

it('shows a route as overdue once its interval has passed', async () => {
  await openRouteList({ ...buildRoute(), lastFinishedAt: '2024-03-04T08:00:00.000Z' });

  expect(await screen.findByText(/days overdue/)).toBeOnTheScreen();
});

it('lists a started inspection among the past results', async () => {
  await openRouteList(buildRoute());
  await pressButton(/Pump round/);
  await pressButton('Start route');
  await screen.findByText('Stop 1 of 2');

  await pressButton('Back');
  await pressControl('tab', 'Past results');

  expect(await screen.findByRole('button', { name: /Dana Okafor/ })).toHaveTextContent(
    /In progress/,
  );
});

it('says offline that the routes data set is not downloaded', async () => {
  const device = await createOfflineDevice(createInspectorServer(), ['workorders']);

  await renderApp(device, { route: { name: 'Routes' } });

  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
});
