import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import { formatRowProblem } from '@/i18n/formatStartListError';
import type { RowError } from '@/logic/startList/types';
import { createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { SPACING } from '@/theme/metrics';

/** More than fits on the line. A row can be as long as the file. */
const MAX_EXCERPT_LENGTH = 200;

export function RowErrorView({
  rowError,
  isFirst,
  isLast,
}: {
  rowError: RowError;
  isFirst: boolean;
  isLast: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View accessible style={[styles.row, !isFirst && styles.divider]} testID="row-error">
        <CircleAlert size={18} color={colors.danger} />
        <View style={styles.texts}>
          <View style={styles.source}>
            <AppText variant="numberSmall" color="danger">
              {t('meet.import.row', { rowNumber: rowError.rowNumber })}
            </AppText>
            <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.excerpt}>
              {rowError.cells.filter(Boolean).join(' · ').slice(0, MAX_EXCERPT_LENGTH)}
            </AppText>
          </View>
          <AppText variant="caption">{formatRowProblem(rowError, t)}</AppText>
        </View>
      </View>
    </CardSegment>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, paddingVertical: SPACING.md },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  texts: { flex: 1, gap: SPACING.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  excerpt: { flex: 1 },
}));
