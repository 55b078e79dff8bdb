import { useNavigation } from '@react-navigation/native';
import { listingInputSchema, type ListingInput, type Picture, type Venue } from '@roomtone/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FormField, Notice, NumberField, SectionHeading, Segments } from '@/components/common';
import { TimeZoneField } from '@/components/common/TimeZoneField';
import { BackHeader, Screen } from '@/components/layout';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { PhotoField } from '@/components/media/PhotoField';
import { ListingView } from '@/components/venues/listing/ListingView';
import { PinFields } from '@/components/venues/listing/PinFields';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVenueChanges, useVenueSettings } from '@/hooks/useVenueSettings';
import { showToast } from '@/stores/toastStore';

const VIEWS = [
  { value: 'edit', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
] as const;

const AS_IF_TYPED = { shouldDirty: true };

function ListingForm({ venue }: { venue: Venue }) {
  const navigation = useNavigation();
  const { saveListing } = useVenueChanges();
  const [photo, setPhoto] = useState(venue.photo);
  const [preview, setPreview] = useState<ListingInput>();
  const initial = { ...venue, photoId: venue.photo?.id ?? null };
  const { control, setValue, ...form } = useSchemaForm(listingInputSchema, initial, async (listing) => {
    await saveListing(listing);
    showToast('Listing saved');
    navigation.goBack();
  });
  const { field: zone } = useController({ control, name: 'timeZone' });
  useLeaveGuard(form.unsaved);

  function changePhoto(picture: Picture | null) {
    setPhoto(picture);
    setValue('photoId', picture?.id ?? null, AS_IF_TYPED);
  }

  async function show(view: 'edit' | 'preview') {
    const ready = view === 'preview' && (await form.trigger(undefined, { shouldFocus: true }));
    setPreview(ready ? listingInputSchema.parse(form.getValues()) : undefined);
  }

  return (
    <Screen
      header={<BackHeader title="Edit listing" />}
      footer={
        <>
          <Notice message={form.problem} />
          <Button label="Save" onPress={form.submit} />
        </>
      }
    >
      <Segments options={VIEWS} value={preview ? 'preview' : 'edit'} onChange={show} />
      {preview && <ListingView listing={{ ...venue, ...preview, photo }} rules={venue} />}
      {/* Hidden, not unmounted, so that a photo goes on uploading behind the preview. */}
      <View className={preview ? 'hidden' : 'gap-4'}>
        <PhotoField label="Photo" workspaceId={venue.id} value={photo} onChange={changePhoto} />
        <FormField control={control} name="name" label="Venue name" autoCapitalize="words" />
        <FormField
          control={control}
          name="description"
          label="Description"
          placeholder="The room, the sound, the music you book"
          multiline
        />
        <NumberField control={control} name="capacity" label="Capacity" icon="people-outline" />
        <FormField
          control={control}
          name="website"
          label="Website"
          icon="globe-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SectionHeading
          title="Where it is"
          caption="A listing needs an address. Coordinates put it on the map."
        />
        <FormField control={control} name="address" label="Street address" autoCapitalize="words" />
        <FormField control={control} name="city" label="City" autoCapitalize="words" />
        <TimeZoneField label="Time zone" value={zone.value} onChange={zone.onChange} />
        <PinFields
          control={control}
          onLocated={({ lat, lng }) => {
            setValue('lat', lat, AS_IF_TYPED);
            setValue('lng', lng, AS_IF_TYPED);
            form.clearErrors(['lat', 'lng']);
          }}
        />
      </View>
    </Screen>
  );
}

export function ListingEditorScreen() {
  return <LoadedScreen query={useVenueSettings()}>{(venue) => <ListingForm venue={venue} />}</LoadedScreen>;
}
