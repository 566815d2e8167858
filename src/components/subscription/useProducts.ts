import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../hooks/useStore';
import type { Product } from '../../services/billing';
import { loadProducts } from '../../stores/subscription';

/** `products` is null while loading, and empty when the store is unavailable. */
export function useProducts() {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[] | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (isLoading) void dispatch(loadProducts()).then(setProducts);
  }, [isLoading, dispatch]);

  return { products, reloadProducts: () => setProducts(null) };
}
