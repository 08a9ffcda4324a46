/** Returns the validation issues of `values` as `field: code` strings. */
export function listIssues(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}
