export type PushService = object;
