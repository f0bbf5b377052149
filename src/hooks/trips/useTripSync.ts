export function useTripSync(): void {}
