import type { AdvancePart } from '@roomtone/core';
import type { IconName } from '@/components/common';

export const PART_ICONS: Record<AdvancePart, IconName> = {
  runOfShow: 'time-outline',
  bio: 'document-text-outline',
  photos: 'images-outline',
  stagePlot: 'grid-outline',
  guestList: 'people-outline',
};
