import type { Picture } from '@roomtone/core';
import { useRef, useState } from 'react';
import { pickPictures, uploadPicture, type PickedPicture } from '@/services/pictures';

interface PictureUpload {
  file: PickedPicture;
  fraction: number;
  error?: unknown;
}

/**
 * Picks pictures and sends them one by one, handing each to `keep`. One that fails at either step stays
 * listed, to be retried or dropped.
 */
export function usePictureUploads(workspaceId: string, keep: (picture: Picture) => unknown) {
  const [uploads, setUploads] = useState<PictureUpload[]>([]);
  const lastInLine = useRef(Promise.resolve());

  const show = (upload: PictureUpload) =>
    setUploads((all) => all.map((each) => (each.file === upload.file ? upload : each)));
  const drop = (file: PickedPicture) => setUploads((all) => all.filter((each) => each.file !== file));

  function send(file: PickedPicture) {
    show({ file, fraction: 0 });
    lastInLine.current = lastInLine.current
      .then(() => uploadPicture(workspaceId, file, (fraction) => show({ file, fraction })))
      .then(keep)
      .then(
        () => drop(file),
        (error: unknown) => show({ file, fraction: 0, error }),
      );
  }

  async function pick(most: number) {
    const files = await pickPictures(most);
    setUploads((all) => [...all, ...files.map((file) => ({ file, fraction: 0 }))]);
    files.forEach(send);
  }

  return { uploads, pick, retry: send, drop };
}
