import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/ColorSchemeContext';
import { RADIUS } from '@/theme/metrics';

/** An outlined surface without padding, so that rows can span its width. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
