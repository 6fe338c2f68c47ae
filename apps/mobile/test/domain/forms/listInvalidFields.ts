export function listInvalidFields(schema, values) {
  return schema.validate(values, { abortEarly: false }).then(
    () => [],
    (error) => error.inner.map(({ path }) => path),
  );
}
