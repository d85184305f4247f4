import { screen } from '@testing-library/react-native';

import { buildRoute, createInspectorServer } from '../../../../dev/fakeServer/fixtures/routes';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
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
  await pressButton(/Past results/);

  expect(await screen.findByRole('button', { name: /Dana Okafor/ })).toHaveTextContent(
    /In progress/,
  );
});

it('opens a past result beside the list on a wide window', async () => {
  const server = createInspectorServer();
  server.records.putRecords('route', buildRoute());
  const device = await createSignedInDevice(server);
  const payload = { inspectionId: 'inspection-1', routeId: 'RT-1' };
  await device.user.sync.saveChanges([
    { kind: 'inspection.start', payload },
    { kind: 'inspection.finish', payload },
  ]);
  const params = { routeId: 'RT-1', routeDescription: 'Pump round' };
  await renderApp(device, { route: { name: 'PastResults', params }, width: 1180 });

  await pressButton(/Dana Okafor/);

  expect(await screen.findByText('Route finished')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Past results' })).toBeVisible();
});

it('says offline that the routes data set is not downloaded', async () => {
  const device = await createOfflineDevice(createInspectorServer(), ['workorders']);

  await renderApp(device, { route: { name: 'Routes' } });

  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
});
