import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Modal from 'react-native-modal';

import { fillField, pressButton } from '../../../dev/testing/renderApp';
import { useConfirm, useToast } from '../../hooks/useOverlays';
import { createI18n } from '../../i18n/createI18n';
import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { OverlayProvider } from '../overlays/OverlayProvider';
import { Sheet } from '../overlays/Sheet';

const i18n = createI18n();

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function OverlayExample({ onUndo }: { onUndo: () => void }) {
  const confirm = useConfirm();
  const showToast = useToast();

  function askTwice() {
    void confirm({ title: 'Move here?', confirmLabel: 'Move' });
    void confirm({ title: 'Keep the reading?', confirmLabel: 'Keep' });
  }

  return (
    <Sheet isOpen title="Add a note">
      <NoteField />
      <Button label="Ask" onPress={askTwice} />
      <Button
        label="Assign"
        onPress={() =>
          showToast({ message: 'Assigned', action: { label: 'Undo', onPress: onUndo } })
        }
      />
    </Sheet>
  );
}

function renderOverlays(content = <OverlayExample onUndo={jest.fn()} />) {
  render(
    <I18nextProvider i18n={i18n}>
      <OverlayProvider>{content}</OverlayProvider>
    </I18nextProvider>,
  );
}

it('presents one native modal for a sheet and its confirmations', async () => {
  renderOverlays();

  await pressButton('Ask');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('shows confirmations in turn', async () => {
  renderOverlays();
  await pressButton('Ask');
  expect(screen.getByRole('heading')).toHaveTextContent('Move here?');

  await pressButton('Move');

  expect(screen.getByRole('heading')).toHaveTextContent('Keep the reading?');
});

it('keeps the input of a sheet that confirmations covered', async () => {
  renderOverlays();
  await fillField('Note', 'Seal replaced');

  for (const name of ['Ask', 'Move', 'Keep']) await pressButton(name);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Seal replaced');
});

it.each([
  ['closes on a long swipe', { translationY: 120, velocityY: 0 }, 1],
  ['closes on a fast swipe', { translationY: 30, velocityY: 1200 }, 1],
  ['stays open after a short, slow swipe', { translationY: 30, velocityY: 0 }, 0],
])('a bottom sheet %s', (_, swipe, expectedCloseCount) => {
  const onClose = jest.fn();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  renderOverlays(<Sheet isOpen title="Sort by" onClose={onClose} />);

  fireGestureHandler(getByGestureTestId('sheet-swipe'), [swipe]);

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

it('runs the action of a toast', async () => {
  const onUndo = jest.fn();
  renderOverlays(<OverlayExample onUndo={onUndo} />);
  await pressButton('Assign');

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});
