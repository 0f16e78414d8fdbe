import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { PREMIUM_PRODUCT_ID } from '../../functions/shared/limits';

/** The query for the store's product, which supplies the localized price. */
export function usePremiumProduct() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['product', PREMIUM_PRODUCT_ID],
    queryFn: () => billing.getProduct(PREMIUM_PRODUCT_ID),
    enabled: billing !== null,
    retry: false,
    gcTime: 0,
  });
}
