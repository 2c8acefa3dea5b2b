import type { PushService } from '../push';

export function createNativePush(): PushService {
  return {};
}
