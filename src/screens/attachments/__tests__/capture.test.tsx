import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import { buildOwner, getUploads } from '../../../../dev/testing/uploads';

const params = { owner: buildOwner() };

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice(new FakeServer());
});

describe('camera', () => {
  async function takePhoto() {
    await renderApp(device, { route: { name: 'PhotoCapture', params } });
    await pressButton('Shutter');
  }

  it('stamps a photo with the position', async () => {
    await renderApp(device, { route: { name: 'PhotoCapture', params } });
    await screen.findByText('GPS on');

    await pressButton('Shutter');
    await pressButton('Use photo');

    await screen.findByText('Photo saved');
    expect(getUploads(device)).toMatchObject([{ mime: 'image/jpeg', lat: 45.5, lon: -122.6 }]);
  });

  it('saves at once, without coordinates, when GPS never answers', async () => {
    jest.spyOn(device.adapters.location, 'getLastKnownPosition').mockResolvedValue(null);
    jest.spyOn(device.adapters.location, 'getCurrentPosition').mockReturnValue(new Promise(noop));
    await takePhoto();

    await pressButton('Use photo');

    await screen.findByText('Photo saved');
    expect(getUploads(device)).toMatchObject([{ lat: null, lon: null }]);
  });

  it('saves without coordinates when location is not permitted', async () => {
    jest.spyOn(device.adapters.location, 'getPermission').mockResolvedValue('blocked');
    await takePhoto();

    await pressButton('Use photo');

    await screen.findByText('Photo saved');
    expect(getUploads(device)).toMatchObject([{ lat: null, lon: null }]);
  });

  it('takes several photos in a row', async () => {
    await takePhoto();

    await pressButton('Use and take another');
    await pressButton('Shutter');
    await pressButton('Use photo');

    await screen.findByText('2 photos saved');
    expect(getUploads(device)).toHaveLength(2);
  });

  it('says so when the disk is full', async () => {
    await takePhoto();
    device.sqlite.isDiskFull = true;

    await pressButton('Use photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not save on this device/);
  });

  it('saves the same photo once a full disk has space again', async () => {
    await takePhoto();
    device.sqlite.isDiskFull = true;
    await pressButton('Use photo');
    await screen.findByRole('alert');

    device.sqlite.isDiskFull = false;
    await pressButton('Use photo');

    await screen.findByText('Photo saved');
    expect(getUploads(device)).toHaveLength(1);
  });

  it('asks before leaving a photo that is not saved', async () => {
    await takePhoto();
    await screen.findByText('Retake');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('signature pad', () => {
  beforeEach(() => renderApp(device, { route: { name: 'SignatureCapture', params } }));

  async function drawStroke() {
    const pad = await screen.findByLabelText('Signature pad');
    fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 350, height: 500 } } });
    fireEvent(pad, 'responderGrant', {
      nativeEvent: { pageX: 30, pageY: 300, locationX: 10, locationY: 100 },
    });
    fireEvent(pad, 'responderMove', { nativeEvent: { pageX: 200, pageY: 340 } });
    fireEvent(pad, 'responderRelease');
  }

  it("saves a PNG with the signer's name", async () => {
    await fillField('Signer’s name', ' Pat Lindgren ');
    await drawStroke();

    await pressButton('Accept');

    await screen.findByText('Signature saved');
    expect(getUploads(device)).toMatchObject([{ mime: 'image/png', signerName: 'Pat Lindgren' }]);
  });

  it('refuses a signature that was cleared', async () => {
    await drawStroke();
    await pressButton('Clear');

    await pressButton('Accept');

    expect(await screen.findByText('Sign in the box before you accept.')).toBeOnTheScreen();
    expect(getUploads(device)).toEqual([]);
  });

  it('refuses a signature without a name', async () => {
    await fillField('Signer’s name', ' ');
    await drawStroke();

    await pressButton('Accept');

    expect(await screen.findByText('Enter the name of the person signing.')).toBeOnTheScreen();
  });
});
