import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '@/theme/logo';

export function Logo({ size }: { size: number }) {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} aria-hidden />;
}
