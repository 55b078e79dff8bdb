const MP4_EPOCH = Date.UTC(1904, 0, 1);
const HEADER_BYTES = 20;
const MOST_BOXES = 16;

/**
 * When an m4a says that it was made, in milliseconds. Unlike the file's own date, this outlasts copying and
 * sharing. Only box headers are read, since the one that holds it often follows the sound.
 */
export async function mp4CreationTime(
  read: (offset: number, length: number) => Promise<Uint8Array>,
): Promise<number | undefined> {
  for (let offset = 0, boxes = 0; boxes < MOST_BOXES; boxes++) {
    const bytes = await read(offset, HEADER_BYTES);
    if (bytes.length < HEADER_BYTES) break;
    const header = new DataView(bytes.buffer, bytes.byteOffset);
    const long = (at: number) => header.getUint32(at) * 2 ** 32 + header.getUint32(at + 4);
    const type = String.fromCharCode(...bytes.subarray(4, 8));
    if (type === 'mvhd')
      return MP4_EPOCH + 1000 * (header.getUint8(8) === 1 ? long(12) : header.getUint32(12));
    if (type === 'moov') offset += 8;
    else offset += header.getUint32(0) === 1 ? long(8) : header.getUint32(0);
  }
  return undefined;
}
