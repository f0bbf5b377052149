export function useUnsentPhotoCount(): number {
  return 0;
}
