import { z } from 'zod';
import { idSchema } from '../common/fields';

export const MAX_PICTURE_BYTES = 25 * 2 ** 20;
export const MAX_PICTURE_MEGAPIXELS = 210;
export const PICTURE_TOO_LARGE = 'That picture is over 25 MB. Choose a smaller one.';
export const PICTURE_NOT_SUPPORTED =
  'That is not a picture that Roomtone can read. Use a JPEG, PNG or WebP file.';

/** An uploaded picture. Its addresses need no bearer token, and work for 12 to 24 hours. */
export const pictureSchema = z
  .object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() })
  .meta({ id: 'Picture' });
export type Picture = z.infer<typeof pictureSchema>;

/** The multipart field that goes with the `file`: the band or venue whose picture it is. */
export const pictureUploadSchema = z.object({ workspaceId: idSchema });
export type PictureUpload = z.infer<typeof pictureUploadSchema>;
