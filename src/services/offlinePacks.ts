export type OfflinePackService = object;
