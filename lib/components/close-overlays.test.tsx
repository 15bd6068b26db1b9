import { act, renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '@/lib/testing/render-app';

import { closeOverlays, useOverlayClosing } from './close-overlays';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

const OVERLAYS = {
  sheet: (onClose, visible = true) => (
    <Sheet visible={visible} title="Países" onClose={onClose}>
      {null}
    </Sheet>
  ),
  dialog: (onClose, visible = true) => (
    <ConfirmDialog
      visible={visible}
      title="¿Salir?"
      message="No se guardará."
      confirmLabel="Salir"
      onConfirm={jest.fn()}
      onCancel={onClose}
    />
  ),
};

describe.each(Object.entries(OVERLAYS))('a %s', (_name, createOverlay) => {
  it('closes for closeOverlays', async () => {
    const onClose = jest.fn();
    await renderApp(createOverlay(onClose));

    act(closeOverlays);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not call onClose while it is hidden', async () => {
    const onClose = jest.fn();
    await renderApp(createOverlay(onClose, false));

    act(closeOverlays);

    expect(onClose).not.toHaveBeenCalled();
  });
});

it('closes an overlay for an incoming link', () => {
  const onClose = jest.fn();
  renderHook(() => useOverlayClosing(true, onClose));
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;

  handleLink({ url: 'garita://articles/1' });

  expect(onClose).toHaveBeenCalledTimes(1);
});
