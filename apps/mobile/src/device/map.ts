import type { Coordinates } from '@roomtone/core';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface MapPin extends Coordinates {
  id: string;
  name: string;
}

export interface MapViewProps {
  pins: MapPin[];
  /** What it shows at first. */
  region: ReturnType<typeof regionAround>;
  chosenId?: string;
  /** Without it the map is a still picture. */
  onPinPress?: (id: string) => void;
  /** What stands in its place on a phone that cannot draw maps. */
  fallback: ReactNode;
  style: ViewStyle;
}

const NARROWEST_DEGREES = 0.012;
const MARGIN = 1.5;

function spanOf(degrees: number[]): [middle: number, width: number] {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return [(least + most) / 2, Math.max((most - least) * MARGIN, NARROWEST_DEGREES)];
}

/** The part of the world that shows every pin. MapKit refuses one that reaches past a pole. */
export function regionAround(pins: MapPin[]) {
  const [latitude, height] = spanOf(pins.map((pin) => pin.lat));
  const [longitude, width] = spanOf(pins.map((pin) => pin.lng));
  return {
    latitude,
    longitude,
    latitudeDelta: Math.min(height, 2 * (90 - Math.abs(latitude))),
    longitudeDelta: Math.min(width, 359),
  };
}
