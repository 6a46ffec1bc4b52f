import { useTenancy } from '../context/AppContext';
import { describeInvalidData } from '../utils/invalidDataMessages';
import { useProperty, useUnit } from './useProperty';

/** Collects the invalid money data of the home and, if `balance` is given, of its charges. */
export function useInvalidData(balance) {
  return describeInvalidData({
    tenancy: useTenancy(),
    unit: useUnit().data,
    property: useProperty().data,
    invalidCharges: balance?.invalidCharges ?? [],
  });
}
