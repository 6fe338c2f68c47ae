import { z } from 'zod';

/** Descends into the first invalid child of `value`, which must be invalid. */
function describeFirstIssue(schema: z.core.$ZodType, value: unknown, path: string): string {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const index = value.findIndex((element) => !z.validate(schema.element, element));
    if (index >= 0) return describeFirstIssue(schema.element, value[index], `${path}/${index}`);
  }
  if (schema instanceof z.ZodObject && typeof value === 'object' && value !== null) {
    for (const [name, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
      const fieldValue = (value as Record<string, unknown>)[name];
      if (!z.validate(fieldSchema, fieldValue))
        return describeFirstIssue(fieldSchema, fieldValue, `${path}/${name}`);
    }
  }
  return `${path} ${z.safeParse(schema, value).error?.issues[0]?.message}`;
}

/**
 * A Fastify validator for large bodies. The default one collects every issue, and a few megabytes of
 * invalid rows have millions.
 */
export function compileFailFastValidator(
  schema: z.ZodType,
): (body: unknown) => { value: unknown } | { error: Error } {
  const compiledSchema = z.compile(schema);
  return (body) =>
    z.validate(compiledSchema, body)
      ? { value: compiledSchema.parse(body) }
      : { error: new Error(describeFirstIssue(schema, body, 'body')) };
}
