import { screen } from '@testing-library/react-native';

import { renderApp } from '@/lib/testing/render-app';

import { ChangeLabel } from './ChangeLabel';

it.each([
  ['0.82', '▲ 0.82%', 'Sube 0.82%'],
  ['-0.21', '▼ 0.21%', 'Baja 0.21%'],
  ['-0.001', '0.00%', 'Sin cambio'],
])('shows %s as "%s" and reads it as "%s"', async (changePct, expectedText, expectedLabel) => {
  await renderApp(<ChangeLabel changePct={changePct} />);

  expect(screen.getByLabelText(expectedLabel)).toHaveTextContent(expectedText);
});
