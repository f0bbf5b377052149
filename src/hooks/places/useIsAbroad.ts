import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchIsInServiceArea } from '../../lib/places';
import { MINUTE_MS } from '../../utils/duration';
import { useApi } from '../useApi';
import { readPosition, usePositionKey } from './usePosition';

/** Returns true only when the server has located the device outside the US. */
export function useIsAbroad(): boolean {
  const api = useApi();
  const { data: isInServiceArea } = useQuery({
    queryKey: ['serviceArea', usePositionKey()],
    queryFn() {
      const position = readPosition();
      return position ? fetchIsInServiceArea(api, position) : true;
    },
    staleTime: 5 * MINUTE_MS,
    placeholderData: keepPreviousData,
  });
  return isInServiceArea === false;
}
