// PENDING(alerts)
export interface PushService { requestPermission(): Promise<'granted' | 'denied'>; }
