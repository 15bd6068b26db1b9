import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import type { Garita } from '../support/garita';

export interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  const?: string;
  enum?: string[];
  format?: string;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  title?: string;
  type?: string;
}

interface OpenApiDocument {
  paths: Record<
    string,
    { get?: { responses: Record<string, { content?: Record<string, { schema: JsonSchema }> }> } }
  >;
  components: { schemas: Record<string, JsonSchema> };
}

export type StringRewriter = (value: string, schema: JsonSchema, propertyName: string) => string;

const openApi: OpenApiDocument = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

/** Passes every string of the server's JSON replies to GET requests through `rewriteString`. */
export async function rewriteReplies(page: Page, garita: Garita, rewriteString: StringRewriter) {
  await page.route(`${garita.apiUrl}/**`, async (route) => {
    const request = route.request();
    const schema = findReplySchema(new URL(request.url()).pathname);
    if (request.method() !== 'GET' || !schema) {
      return route.continue();
    }
    const response = await fetch(request.url(), { headers: request.headers() });
    const body: unknown = await response.json();
    await route.fulfill({
      status: response.status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: response.ok ? rewriteValue(body, schema, '', rewriteString) : body,
    });
  });
}

function findReplySchema(path: string): JsonSchema | undefined {
  const template = Object.keys(openApi.paths).find((candidate) =>
    new RegExp(`^${candidate.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
  const operation = template === undefined ? undefined : openApi.paths[template]?.get;
  return operation?.responses['200']?.content?.['application/json']?.schema;
}

/** Follows a reference, and takes the non-null member of a nullable schema. */
function resolveSchema(schema: JsonSchema): JsonSchema {
  const target = schema.$ref
    ? openApi.components.schemas[schema.$ref.replace('#/components/schemas/', '')]
    : schema.anyOf?.find((member) => member.type !== 'null');
  return target ? resolveSchema(target) : schema;
}

function rewriteValue(
  value: unknown,
  declaredSchema: JsonSchema,
  propertyName: string,
  rewriteString: StringRewriter,
): unknown {
  const schema = resolveSchema(declaredSchema);
  if (typeof value === 'string') {
    return rewriteString(value, schema, propertyName);
  }
  if (Array.isArray(value)) {
    return value.map((item) => rewriteValue(item, schema.items!, propertyName, rewriteString));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([name, member]) => [
        name,
        rewriteValue(member, schema.properties![name]!, name, rewriteString),
      ]),
    );
  }
  return value;
}
