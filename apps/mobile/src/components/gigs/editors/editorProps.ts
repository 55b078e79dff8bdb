import type { ReactNode } from 'react';
import type { OpenAdvance } from '@/hooks/useAdvance';

export interface EditorProps extends OpenAdvance {
  header: ReactNode;
}

/** Whose pictures an advance holds: its band's or, for an outside act, those of who runs the gig. */
export const writerIdOf = ({ gig, act }: OpenAdvance) => act.bandId ?? gig.venueId ?? gig.ownBandId ?? '';
