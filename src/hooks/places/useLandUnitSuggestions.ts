import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { filterByName } from '../../../server/src/modules/places/nameRules';
import { fetchLandUnits, type LandUnitSuggestion } from '../../lib/places';
import { useApi } from '../useApi';

export function useLandUnitSuggestions(query: string): LandUnitSuggestion[] {
  const api = useApi();
  const { data = [], isPlaceholderData } = useQuery({
    queryKey: ['landUnits', query],
    queryFn: ({ signal }) => fetchLandUnits(api, query, signal),
    placeholderData: keepPreviousData,
  });
  // Until the response arrives, the previous suggestions that still match stay in their rows.
  return isPlaceholderData ? filterByName(data, query) : data;
}
