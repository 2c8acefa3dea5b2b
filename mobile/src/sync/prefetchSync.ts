import { getDistrictOptions } from '../api/generated/@tanstack/react-query.gen';
import { refreshQuery } from '../api/queryClient';
import { evictOldDetails } from '../storage/cacheStorage';
import { saveDistrict } from '../storage/districtStore';
import type { SyncTask } from './types';

export const prefetchSync: SyncTask = {
  async runTask(trigger) {
    if (trigger === 'background') return;
    saveDistrict(await refreshQuery(getDistrictOptions()));
    await evictOldDetails();
  },
};
