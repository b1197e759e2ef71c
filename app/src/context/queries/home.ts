import type { Home } from '@tenant-resident/contract';
import type { Loadable } from '../../utils/loadable';
import { useApi, usePlace } from '../session';
import { keys } from './keys';
import { useRecord } from './load';

export function useHome(): Loadable<Home> {
  const api = useApi();
  const building_id = usePlace().building.id;
  return useRecord({ queryKey: keys.home(building_id), queryFn: () => api('getHome', { query: { building_id } }) });
}
