import { fireEvent, screen } from '@testing-library/react-native';

export function findChartPage() {
  return screen.findByTestId('web-view');
}

export async function readChartParameters(): Promise<Record<string, string>> {
  const { source } = (await findChartPage()).props;
  return Object.fromEntries(new URL(source.uri).searchParams);
}

export async function sendPageMessage(message: object): Promise<void> {
  fireEvent(await findChartPage(), 'message', JSON.stringify(message));
}
