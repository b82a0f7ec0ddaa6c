export const useNotificationHandling = (): void => undefined;
