export interface JsonSchema {
  minLength?: number;
  maxLength?: number;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  $ref?: string;
}

type LengthLimits = Pick<JsonSchema, 'minLength' | 'maxLength'>;

/** Returns the length limits of each field that has any, keyed by schema name and field name. */
export function collectFieldLimits(
  schemas: Record<string, JsonSchema>,
): Record<string, Record<string, LengthLimits>> {
  function findLimits(field: JsonSchema): LengthLimits | undefined {
    const { minLength, maxLength, anyOf, $ref } = field;
    if (minLength !== undefined || maxLength !== undefined) {
      return { minLength, maxLength };
    }
    const referencedSchema = $ref ? schemas[$ref.replace('#/components/schemas/', '')] : undefined;
    return referencedSchema ? findLimits(referencedSchema) : anyOf?.map(findLimits).find(Boolean);
  }

  const limitsBySchema: Record<string, Record<string, LengthLimits>> = {};
  for (const [schemaName, schema] of Object.entries(schemas)) {
    for (const [fieldName, field] of Object.entries(schema.properties ?? {})) {
      const limits = findLimits(field);
      if (limits) {
        limitsBySchema[schemaName] = { ...limitsBySchema[schemaName], [fieldName]: limits };
      }
    }
  }
  return limitsBySchema;
}
