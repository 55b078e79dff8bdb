/** The folders of the media store that hold each recording's two files, under its storage name. */
export const AUDIO_FOLDERS = ['originals', 'mp3'] as const;

export const originalKey = (storageName: string) => `originals/${storageName}`;
export const mp3Key = (storageName: string) => `mp3/${storageName}`;
