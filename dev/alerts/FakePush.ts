// PENDING(alerts)
import type { PushService } from '@/lib/services/push/push-service';

export class FakePush implements PushService {
  constructor(readonly apiUrl: string) {}
  async requestPermission(): Promise<'granted' | 'denied'> {
    return 'granted';
  }
}
