const UNNAMED_STATEMENT = '';

let statementCount = 0;

/**
 * Returns `execute(db, placeholderValues)` for the query that `buildQuery(db)` builds. The query is built once per
 * handle, because a statement prepared on the pool's handle would run outside the caller's transaction.
 *
 * After five calls PostgreSQL may keep one plan, made for a company of average size. `needsCustomPlan` prevents that,
 * for a query whose best plan depends on its values.
 */
export function definePreparedQuery(buildQuery, { needsCustomPlan = false } = {}) {
  statementCount += 1;
  const statementName = needsCustomPlan ? UNNAMED_STATEMENT : `statement_${statementCount}`;
  const statementsByHandle = new WeakMap();

  return function executeQuery(db, placeholderValues) {
    if (!statementsByHandle.has(db)) statementsByHandle.set(db, buildQuery(db).prepare(statementName));
    return statementsByHandle.get(db).execute(placeholderValues);
  };
}

/**
 * Like `definePreparedQuery`, for a query whose SQL depends on `variant`. The set of variants must be small, and must
 * never contain user input. `getOptions(variant)` returns that variant's options.
 */
export function definePreparedQueryVariants(buildQuery, getOptions = () => ({})) {
  const queriesByVariant = new Map();

  return function executeQuery(db, variant, placeholderValues) {
    const variantKey = JSON.stringify(variant);
    if (!queriesByVariant.has(variantKey)) {
      queriesByVariant.set(
        variantKey,
        definePreparedQuery((handle) => buildQuery(handle, variant), getOptions(variant)),
      );
    }
    return queriesByVariant.get(variantKey)(db, placeholderValues);
  };
}
