import { readFile } from 'node:fs/promises';
import { PayloadTooLargeException, UnsupportedMediaTypeException } from '@nestjs/common';
import { MAX_PICTURE_MEGAPIXELS, PICTURE_NOT_SUPPORTED } from '@roomtone/core';
import sharp from 'sharp';
import { z } from 'zod';

export const renditionSchema = z.enum(['full', 'thumbnail']);
export type Rendition = z.infer<typeof renditionSchema>;

/** How JPEG, PNG, GIF and WebP files start. sharp's other decoders, SVG's above all, never see an upload. */
const KNOWN_START = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

const within = (pixels: number) =>
  ({ width: pixels, height: pixels, fit: 'inside', withoutEnlargement: true }) as const;

function refusal(error: Error): Error {
  return error.message.includes('pixel limit')
    ? new PayloadTooLargeException(
        `That picture is over ${MAX_PICTURE_MEGAPIXELS} megapixels. Choose a smaller one.`,
      )
    : new UnsupportedMediaTypeException(PICTURE_NOT_SUPPORTED);
}

/** Decodes an upload into upright JPEGs. They carry none of its metadata, and so no location. */
export async function makeRenditions(path: string): Promise<Record<Rendition, Buffer>> {
  const upload = await readFile(path);
  if (!KNOWN_START.test(upload.toString('latin1', 0, 12)))
    throw new UnsupportedMediaTypeException(PICTURE_NOT_SUPPORTED);
  const full = await sharp(upload, { failOn: 'error', limitInputPixels: MAX_PICTURE_MEGAPIXELS * 1e6 })
    .autoOrient()
    .resize(within(2048))
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch((error: Error) => Promise.reject(refusal(error)));
  return { full, thumbnail: await sharp(full).resize(within(640)).jpeg().toBuffer() };
}
