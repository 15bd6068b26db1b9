import { test } from 'node:test';

import { setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';

const garita = setUpGarita();

async function fillCalculator(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

test('acceptance 3: 1% of 5,000 with a 50 pip stop on EURUSD is 0.10 lots', async () => {
  const page = await garita.openApp({ path: '/tools' });
  await page.getByRole('button', { name: 'Calculadora de lotes' }).click();
  await page.getByRole('button', { name: 'Instrumento: EURUSD' }).waitFor();

  await fillCalculator(page, { Balance: '5,000', Riesgo: '1', Stop: '50' });

  await page.getByLabel('Riesgo: $50.00').waitFor();
  await page.getByText('0.10 lotes').waitFor();
});

test('acceptance 4: 0.5% of 100 with a 200 pip stop is insufficient', async () => {
  const page = await garita.openApp({ path: '/calculator' });

  await fillCalculator(page, { Balance: '100', Riesgo: '0.5', Stop: '200' });

  await page.getByText('Riesgo insuficiente para 0.01 lotes').waitFor();
});

test('the calculator warns of the coming US release and opens it', async () => {
  const page = await garita.openApp({ path: '/calculator' });

  await page.getByText(/de EE\.\sUU\. en \d+ min/).click();

  await page.getByRole('heading', { name: 'Qué significa' }).waitFor();
});

test('a sentiment reading typed in the console reaches the open screen', async () => {
  const page = await garita.openApp({ path: '/sentiment' });
  await page.getByLabel('62 de 100: Codicia').waitFor();
  const editorPage = await garita.openConsole('/console/sentiment');

  await editorPage.getByLabel('Valor').fill('20');
  await editorPage.getByRole('button', { name: 'Guardar' }).click();

  await page.getByLabel('20 de 100: Miedo extremo').waitFor();
});

test('after one visit to Home, the tools open offline', async () => {
  const cachedPaths = ['fed', 'sentiment', 'sessions', 'quotes'].map((name) => `/markets/${name}`);
  let responses;
  const page = await garita.openApp({
    beforeLoad: async (newPage) => {
      responses = Promise.all(
        [...cachedPaths, '/glossary'].map(async (path) => {
          const response = await newPage.waitForResponse(
            (candidate) => candidate.url().endsWith(path) && candidate.request().method() === 'GET',
          );
          await response.finished();
        }),
      );
    },
  });
  await responses;
  await page.getByText('XAUUSD').first().waitFor();
  await setOffline(page, true);
  const openOffline = (path) => page.goto(new URL(path, page.url()).href);

  await openOffline('/fed');
  await page.getByText('Qué espera el mercado').waitFor();
  await openOffline('/sentiment');
  await page.getByLabel(/de 100/).waitFor();
  await openOffline('/glossary');
  await page.getByText('Apalancamiento', { exact: true }).waitFor();
  await openOffline('/tools');
  await page.getByText('Tokio').waitFor();
  await openOffline('/calculator');
  await page.getByRole('button', { name: /^Instrumento/ }).click();
  await page.getByRole('radio', { name: 'USDJPY Pip' }).click();
  await page.getByText('Convertido con USDJPY').waitFor();
});
