import { useEffect, useState } from 'react';
import type { Product } from '../../../../services/billing/Billing';
import { useServices } from '../../../../services/ServicesContext';
import { withTimeout } from '../../../../services/withTimeout';
import { STORE_TIMEOUT_MS } from '../../../../store/entitlement/thunks';

interface ProductsRequest {
  /** Null while loading, and empty when the store is unavailable. */
  products: Product[] | null;
  reloadProducts: () => void;
}

/** Loads the store's plans, and retries a failed load on reconnect. */
export function useProducts(): ProductsRequest {
  const { billing, network } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);

  useEffect(() => {
    if (products === null) {
      withTimeout(billing.getProducts(), STORE_TIMEOUT_MS).then(setProducts, () => setProducts([]));
    }
    return network.subscribe((isOnline) => {
      if (isOnline && products?.length === 0) setProducts(null);
    });
  }, [billing, network, products]);

  return { products, reloadProducts: () => setProducts(null) };
}
