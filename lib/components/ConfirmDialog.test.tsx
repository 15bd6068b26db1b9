import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/testing/render-app';

import { ConfirmDialog } from './ConfirmDialog';

it('cancels from a backdrop that is labelled in Spanish', async () => {
  const onCancel = jest.fn();
  await renderApp(
    <ConfirmDialog
      visible
      title="¿Salir?"
      message="No se guardará."
      confirmLabel="Salir"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
  );

  await userEvent.press(await screen.findByLabelText('Cerrar el diálogo'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
