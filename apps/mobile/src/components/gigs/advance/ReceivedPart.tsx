import { filledAdvanceParts, type AdvancePart } from '@roomtone/core';
import { Linking } from 'react-native';
import { Button, Card, EmptyNote, SectionHeading, Text } from '@/components/common';
import { WidePicture } from '@/components/media/WidePicture';
import type { OpenAdvance } from '@/hooks/useAdvance';
import { GuestRows } from './GuestRows';
import { PART_ICONS } from './partIcons';
import { PhotoGrid } from './PhotoGrid';
import { RunOfShowCard } from './RunOfShowCard';

/** One part of someone else's advance. */
export function ReceivedPart({ part, act, advance }: OpenAdvance & { part: AdvancePart }) {
  const { bio, photos, stagePlot, guestList } = advance;
  if (!filledAdvanceParts(advance).includes(part))
    return (
      <EmptyNote icon={PART_ICONS[part]} title="Nothing here" message="Ask for it in the gig’s comments." />
    );

  return (
    <>
      <SectionHeading large title={act.name} />
      {part === 'runOfShow' && <RunOfShowCard advance={advance} />}
      {part === 'bio' && (
        <Card className="p-4">
          <Text selectable>{bio}</Text>
        </Card>
      )}
      {part === 'photos' && <PhotoGrid photos={photos} onPress={(photo) => Linking.openURL(photo.url)} />}
      {part === 'stagePlot' && stagePlot && (
        <>
          <WidePicture picture={stagePlot} label="Stage plot" uncropped />
          <Button
            kind="soft"
            icon="expand-outline"
            label="Open full size"
            onPress={() => Linking.openURL(stagePlot.url)}
          />
        </>
      )}
      {part === 'guestList' && guestList && <GuestRows guests={guestList} />}
    </>
  );
}
