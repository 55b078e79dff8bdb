import { Injectable } from '@nestjs/common';
import { MediaService } from '../../media/media.service';

@Injectable()
export class ListingPhotos {
  constructor(private readonly media: MediaService) {}

  attach<Row extends { photoId: string | null }>(listing: Row) {
    return { ...listing, photo: listing.photoId ? this.media.picture(listing.photoId) : null };
  }
}
