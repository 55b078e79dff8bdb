import { create } from 'zustand';

/** How far each running download is, in whole percent, by the name of the file that it makes. */
export const useDownloadStore = create<Record<string, number>>(() => ({}));
