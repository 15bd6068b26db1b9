import type { Page } from 'playwright-core';

import type { Garita } from './garita';

/** Opens the console's form for a new article, fills all but the body, and focuses the body. */
export async function fillArticleForm(
  garita: Garita,
  title: string,
  { kind = 'Noticia' } = {},
): Promise<Page> {
  const editor = await garita.openConsole('/console/articles');
  await editor.getByRole('link', { name: 'Nuevo artículo' }).click();
  await editor.getByLabel('Título', { exact: true }).fill(title);
  await editor.getByLabel('Resumen').fill('El resumen que escribió la redacción.');
  await editor.locator('#kind').selectOption({ label: kind });
  await editor.locator('trix-editor').click();
  return editor;
}

export async function publishArticle(editor: Page): Promise<void> {
  await editor.getByRole('button', { name: 'Publicar ahora' }).click();
  await editor.getByText('Artículo publicado.').waitFor();
}
