import { Injectable } from '@nestjs/common';
import type { Take } from '@roomtone/core';
import { Signer } from '../common/signer';
import { spanOf, streamPath } from './downloads/stream-path';
import type { TakeRow } from './take-rows';

/** Shows takes as the API does, each with an address that one listener can stream it from. */
@Injectable()
export class TakeViews {
  constructor(private readonly signer: Signer) {}

  of(row: TakeRow, listenerId: string): Take {
    const { startSec, endSec, bytesPerSec } = row;
    if (endSec === null || bytesPerSec === null) {
      return {
        ...row,
        durationSec: null,
        sizeBytes: null,
        waveform: [],
        audioVersion: null,
        streamUrl: null,
      };
    }
    const durationSec = Math.round((endSec - startSec) * 1000) / 1000;
    const span = spanOf({ startSec, endSec });
    return {
      ...row,
      durationSec,
      sizeBytes: Math.round(durationSec * bytesPerSec),
      waveform: [...row.waveform],
      audioVersion: span,
      streamUrl: this.streamUrl(row.recordingId, listenerId, span),
    };
  }

  streamUrl(recordingId: string, listenerId: string, span: string): string {
    return this.signer.signUrl(streamPath({ recordingId, listenerId, span }));
  }
}
