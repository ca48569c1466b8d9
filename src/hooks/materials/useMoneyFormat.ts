import { useServices } from '@/contexts/ServicesContext';
import type { MoneyFormat } from '@/core/materials/money';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCurrency } from '@/store/profile/pricingActions';

/** Its currency is the one that the open project has, or takes at its next priced edit. */
export function useMoneyFormat(): MoneyFormat & { currency: string } {
  const { currency, decimalMark } = useServices().device;
  return { currency: useAppSelector(selectCurrency) ?? currency, decimalMark };
}
