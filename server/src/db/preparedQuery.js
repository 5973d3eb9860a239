let statementCount = 0;

/**
 * Returns `execute(db, placeholderValues)` for the query that `buildQuery(db)` builds. The query is built once per
 * handle, because a statement prepared on the pool's handle would run outside the caller's transaction.
 */
export function definePreparedQuery(buildQuery) {
  statementCount += 1;
  const statementName = `statement_${statementCount}`;
  const statementsByHandle = new WeakMap();

  return function executeQuery(db, placeholderValues) {
    if (!statementsByHandle.has(db)) statementsByHandle.set(db, buildQuery(db).prepare(statementName));
    return statementsByHandle.get(db).execute(placeholderValues);
  };
}

/**
 * Like `definePreparedQuery`, for a query whose SQL depends on `variant`. The set of variants must be small, and must
 * never contain user input.
 */
export function definePreparedQueryVariants(buildQuery) {
  const queriesByVariant = new Map();

  return function executeQuery(db, variant, placeholderValues) {
    const variantKey = JSON.stringify(variant);
    if (!queriesByVariant.has(variantKey)) {
      queriesByVariant.set(
        variantKey,
        definePreparedQuery((handle) => buildQuery(handle, variant)),
      );
    }
    return queriesByVariant.get(variantKey)(db, placeholderValues);
  };
}
