import { create } from 'zustand';

export const usePhotoUploadStore = create<{ uploadingClientId: string | null }>(() => ({
  uploadingClientId: null,
}));
