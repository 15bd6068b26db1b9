import { screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/lib/components/Text';
import { renderApp } from '@/lib/testing/render-app';

it('replaces a screen that throws, and renders it again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const FailingScreen = () => renderContent();
  await renderApp(<FailingScreen />);
  await screen.findByText('Algo salió mal');
  renderContent.mockImplementation(() => <Text>Contenido</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Reintentar' }));

  expect(await screen.findByText('Contenido')).toBeOnTheScreen();
});
