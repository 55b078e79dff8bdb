export * from './audio-file';
export * from './file-date';
export * from './file-song';
export * from './mp4-date';
export * from './unsent-take';
