import { screen } from '@testing-library/react-native';

import { buildGauge, buildMeter, buildReading } from '../../../../dev/fakeServer/fixtures/meters';
import { createInspectorServer } from '../../../../dev/fakeServer/fixtures/routes';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { Meter } from '../../../domain/meters/types';

async function openMeter(meter: Meter, createDevice = createSignedInDevice) {
  const server = createInspectorServer();
  server.records.putRecords('meter', meter);
  const params = { assetnum: meter.assetnum, meterName: meter.meterName };
  await renderApp(await createDevice(server), { route: { name: 'MeterDetail', params } });
  return { getServerReading: () => server.records.getRecord('meter', meter.id)?.readings.at(-1) };
}

async function openReadingForm(meter: Meter, createDevice = createSignedInDevice) {
  const openedMeter = await openMeter(meter, createDevice);
  await pressButton('Enter reading');
  return openedMeter;
}

async function saveReading(label: string, text: string) {
  await fillField(label, text);
  await pressButton('Save reading');
}

it('refuses a continuous value below the last reading', async () => {
  await openReadingForm(buildMeter());

  await saveReading('Run hours', '450');

  expect(await screen.findByText('Must be 500 h or more.')).toBeOnTheScreen();
});

it('asks about a continuous value that seems to have an extra digit', async () => {
  await openReadingForm(buildMeter());

  await saveReading('Run hours', '5100');

  expect(await screen.findByText(/Run hours goes from 500 to 5100 h/)).toBeOnTheScreen();
});

it('stamps a reading with the position', async () => {
  const { getServerReading } = await openReadingForm(buildMeter());

  await saveReading('Run hours', '510');

  await screen.findByText('Reading saved');
  expect(getServerReading()).toMatchObject({ value: '510', lat: expect.any(Number) });
});

it('saves at once, without coordinates, when GPS never answers', async () => {
  const { getServerReading } = await openReadingForm(buildMeter(), async (server) => {
    const device = await createSignedInDevice(server);
    jest.spyOn(device.adapters.location, 'getLastKnownPosition').mockResolvedValue(null);
    jest
      .spyOn(device.adapters.location, 'getCurrentPosition')
      .mockReturnValue(new Promise(() => {}));
    return device;
  });

  await saveReading('Run hours', '510');

  await screen.findByText('Reading saved');
  expect(getServerReading()).toMatchObject({ value: '510', lat: null, lon: null });
});

it('saves a lower value once the user declares a rollover', async () => {
  const { getServerReading } = await openReadingForm(buildMeter({ rolloverValue: 999 }));
  await saveReading('Run hours', '12');

  await pressControl('switch', 'The meter rolled over');
  await pressButton('Save reading');

  await screen.findByText('Reading saved');
  expect(getServerReading()).toMatchObject({ value: '12', isRollover: true });
});

it('saves the chosen value of a characteristic meter', async () => {
  const meter = buildMeter({
    type: 'characteristic',
    domainValues: ['Clear', 'Dark'],
    readings: [],
  });
  const { getServerReading } = await openReadingForm(meter);

  await pressControl('radio', 'Dark');
  await pressButton('Save reading');

  await screen.findByText('Reading saved');
  expect(getServerReading()?.value).toBe('Dark');
});

it('saves nothing when the user declines an out-of-range reading', async () => {
  const { getServerReading } = await openReadingForm(buildGauge());
  await saveReading('Discharge pressure', '95');

  await pressButton('Check again');

  await screen.findByRole('button', { name: 'Save reading', disabled: false });
  expect(getServerReading()).toBeUndefined();
});

it('marks a confirmed out-of-range reading', async () => {
  const { getServerReading } = await openReadingForm(buildGauge());
  await saveReading('Discharge pressure', '95');

  await pressButton('Save anyway');

  await screen.findByText('Saved as out of range');
  expect(getServerReading()?.isOutOfRange).toBe(true);
});

it('offers a work order while the last reading is out of range', async () => {
  await openMeter(buildGauge({ readings: [buildReading({ value: '95', isOutOfRange: true })] }));

  await pressButton('Create work order');

  expect(await screen.findByDisplayValue('Discharge pressure is out of range')).toBeOnTheScreen();
});

it('corrects a queued reading downward, against the reading before it', async () => {
  await openReadingForm(buildMeter(), (server) => createOfflineDevice(server));
  await saveReading('Run hours', '610');

  await pressButton(/610 h/);
  await screen.findByText('Edit reading');
  await saveReading('Run hours', '510');

  expect(await screen.findByRole('button', { name: /510 h/ })).toBeOnTheScreen();
});

describe('a mistyped reading that has synced', () => {
  function buildMistypedMeter(readBy: string) {
    return buildMeter({ readings: [buildReading(), buildReading({ value: '5100', readBy })] });
  }

  it('stops blocking a lower value once its author voids it from the error', async () => {
    const { getServerReading } = await openReadingForm(buildMistypedMeter('dana'));
    await saveReading('Run hours', '510');

    await pressButton('Is the last reading wrong?');
    await pressButton('Void reading');
    await screen.findByText('Reading voided');
    await pressButton('Save reading');

    await screen.findByText('Reading saved');
    expect(getServerReading()?.value).toBe('510');
  });

  it('leaves the history when it is voided offline', async () => {
    await openMeter(buildMistypedMeter('dana'), (server) => createOfflineDevice(server));

    await pressButton('Void 5100 h');
    await pressButton('Void reading');

    await screen.findByText(/^Reading voided/);
    expect(screen.queryByText('5100 h')).toBeNull();
  });

  it('names who can void it, to a user who did not take it', async () => {
    await openReadingForm(buildMistypedMeter('tom'));
    await saveReading('Run hours', '510');

    await pressButton('Is the last reading wrong?');

    expect(
      await screen.findByText(/ask the person who took it, or a supervisor/),
    ).toBeOnTheScreen();
  });
});
