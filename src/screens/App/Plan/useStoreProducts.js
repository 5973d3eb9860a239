import { useCallback, useEffect, useState } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { fetchStoreProducts } from '@repositories/purchases';

/** Returns `{ products, error, reloadProducts }`; `products` is undefined until the store answers. */
export function useStoreProducts() {
  const workspace = useWorkspace();
  const [result, setResult] = useState({});

  const loadProducts = useCallback(() => {
    fetchStoreProducts(workspace).then(
      (products) => setResult({ products }),
      (error) => setResult({ error }),
    );
  }, [workspace]);
  useEffect(loadProducts, [loadProducts]);

  function reloadProducts() {
    setResult({});
    loadProducts();
  }

  return { ...result, reloadProducts };
}
