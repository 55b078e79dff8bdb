import { countOf, joinDetails } from '@roomtone/core';
import { UNREACHABLE } from '@/api/errors';
import { IconButton, Pill, ProgressBar, Row, SongTile, Touchable } from '@/components/common';
import { useSheet } from '@/hooks/useSheet';
import type { PendingUpload } from '@/hooks/useUploads';
import { playUnsent, unsentTitle } from '@/services/capture/unsentActions';
import { enqueue } from '@/services/capture/uploadQueue';
import { useConnectionStore } from '@/stores/connectionStore';
import { useUploadAttempts } from '@/stores/uploadStore';
import { UploadMenu } from './UploadMenu';

const SAFE = 'Saved on this phone';

function useUploadStatus(upload: PendingUpload): { words: string; fraction?: number; stalled?: boolean } {
  const attempt = useUploadAttempts((attempts) => attempts[upload.id]);
  const reachable = useConnectionStore((connection) => connection.reachable);
  if (upload.stage === 'held') return { words: upload.heldBecause ?? 'Upload cancelled', stalled: true };
  if (!attempt) return { words: reachable ? 'Waiting to upload' : SAFE };
  if ('problem' in attempt)
    return { words: joinDetails(SAFE, attempt.problem !== UNREACHABLE && attempt.problem), stalled: true };
  // With no signal an iPhone holds the upload back instead of failing it.
  if (!reachable && attempt.fraction === 0) return { words: SAFE };
  return { words: `Uploading · ${Math.floor(attempt.fraction * 100)}%`, fraction: attempt.fraction };
}

/** A take on its way to the server. A tap plays it from the phone. */
export function UploadRow({ upload }: { upload: PendingUpload }) {
  const { words, fraction, stalled } = useUploadStatus(upload);
  const menu = useSheet();
  const title = unsentTitle(upload);
  const { parts } = upload;

  return (
    <>
      <Row
        leading={<SongTile song={parts[0].song} />}
        title={title}
        caption={joinDetails(parts.length > 1 && countOf(parts.length, 'song'), words)}
        onPress={() => playUnsent(upload)}
        action={
          <>
            {fraction !== undefined && (
              <ProgressBar label={`Uploading ${title}`} fraction={fraction} className="w-[18%]" />
            )}
            {stalled && (
              <Touchable
                aria-label={`Retry ${title}`}
                onPress={() => enqueue(upload.id)}
                className="min-h-11 justify-center"
              >
                <Pill label="Retry" tone="waiting" />
              </Touchable>
            )}
            <IconButton
              icon="ellipsis-vertical"
              iconSize={18}
              label={`Upload options for ${title}`}
              ground="none"
              color="muted"
              className="-ml-2 -mr-3"
              onPress={menu.show}
            />
          </>
        }
      />
      <UploadMenu {...menu.props} upload={upload} status={words} />
    </>
  );
}
