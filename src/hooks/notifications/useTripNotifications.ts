export function useTripNotifications(): void {}
