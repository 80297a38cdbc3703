import type { TextProps } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel(textProps: TextProps) {
  return <AppText variant="sectionLabel" color="accentText" role="heading" {...textProps} />;
}
