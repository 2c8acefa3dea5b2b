import type { PushService } from '../../../mobile/src/platform/push';

export function createFakePush(): PushService {
  return {};
}
