import type { Marker } from '@/logic/markers';
import { type Colors, getLaneColor } from '@/theme/colors';

export function getMarkerColor(marker: Marker, colors: Colors): string {
  if (marker.kind === 'laneMark') return getLaneColor(marker.lane);
  return marker.kind === 'start' ? colors.success : colors.textPrimary;
}
