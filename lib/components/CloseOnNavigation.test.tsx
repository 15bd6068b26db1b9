import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@/lib/testing/render-app';

import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

const OVERLAYS = {
  sheet: (onClose) => (
    <Sheet visible title="Países" onClose={onClose}>
      {null}
    </Sheet>
  ),
  dialog: (onClose) => (
    <ConfirmDialog
      visible
      title="¿Salir?"
      message="No se guardará."
      confirmLabel="Salir"
      onConfirm={jest.fn()}
      onCancel={onClose}
    />
  ),
};

describe.each(Object.entries(OVERLAYS))('an open %s', (_name, createOverlay) => {
  it('closes when another screen opens', async () => {
    const onClose = jest.fn();
    await renderApp(createOverlay(onClose));

    act(() => router.push('/articles/1'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("stays open when its screen's parameters change", async () => {
    const onClose = jest.fn();
    await renderApp(createOverlay(onClose));

    act(() => router.setParams({ symbol: 'EURUSD' }));

    expect(onClose).not.toHaveBeenCalled();
  });
});
