// PENDING(alerts)
import type { PushService } from './push-service';

export function createDevicePush(): PushService {
  return {} as PushService;
}
