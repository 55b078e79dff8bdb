import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { ForbiddenException, Injectable, NotFoundException } from '@nestjs/common';
import { NOT_ALLOWED, type Picture } from '@roomtone/core';
import pLimit from 'p-limit';
import { Access } from '../access/access';
import { WORKSPACE } from '../access/resources';
import { RateLimits, type RateLimit } from '../common/rate-limits';
import { Signer, type SignedQuery } from '../common/signer';
import { NOT_FOUND } from '../http/errors';
import { Settings } from '../settings';
import { MediaStore } from '../storage/media-store';
import { MediaRepository } from './media.repository';
import { makeRenditions, renditionSchema, type Rendition } from './renditions';

export const PICTURES_FOLDER = 'pictures';
const UPLOADS: RateLimit = { counts: 'pictures', max: 200, perMinutes: 60 };

const keyOf = (id: string, rendition: Rendition) => `${PICTURES_FOLDER}/${id}.${rendition}.jpg`;
const pathOf = (id: string, rendition: Rendition) => `/media/${id}/${rendition}`;

@Injectable()
export class MediaService {
  /** Decoding shares its threads with all file access, which must not wait behind pictures. */
  private readonly inTurn = pLimit(2);

  constructor(
    private readonly media: MediaRepository,
    private readonly store: MediaStore,
    private readonly access: Access,
    private readonly limits: RateLimits,
    private readonly signer: Signer,
    private readonly settings: Settings,
  ) {}

  picture(id: string): Picture {
    return {
      id,
      url: this.signer.signUrl(pathOf(id, 'full')),
      thumbnailUrl: this.signer.signUrl(pathOf(id, 'thumbnail')),
    };
  }

  /** An address that never expires, for a public picture that other sites keep a link to. */
  lastingUrl(id: string): string {
    const path = pathOf(id, 'full');
    return `${this.settings.publicUrl}${path}?signature=${this.signer.sign(path)}`;
  }

  async add(userId: string, workspaceId: string, uploadPath: string): Promise<Picture> {
    const [owner] = await this.access.require(userId, WORKSPACE, workspaceId);
    await this.limits.spend(UPLOADS, userId);
    const renditions = await this.inTurn(() => makeRenditions(uploadPath));
    const id = randomUUID();
    for (const rendition of renditionSchema.options) {
      const scratchPath = this.store.scratchPath();
      await writeFile(scratchPath, renditions[rendition]);
      await this.store.keep(scratchPath, keyOf(id, rendition));
    }
    await this.media.add(id, owner);
    return this.picture(id);
  }

  /** The JPEG behind a signed address. */
  async read(id: string, rendition: Rendition, query: SignedQuery): Promise<Buffer> {
    const path = pathOf(id, rendition);
    if (query.expires) this.signer.requireSignedUrl(path, query);
    else if (!this.signer.verify(path, query.signature)) throw new ForbiddenException(NOT_ALLOWED);
    if (!(await this.media.exists(id))) throw new NotFoundException(NOT_FOUND);
    return readFile(this.store.pathOf(keyOf(id, rendition)));
  }
}
