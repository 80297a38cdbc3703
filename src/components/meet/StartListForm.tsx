import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { StartListInput } from '@/hooks/meet/useStartListInput';
import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

import { ChooseFileButton } from './ChooseFileButton';
import { ExampleTable } from './ExampleTable';
import { Notice } from './Notice';

/** In a lower window, the example would push both inputs out of view. */
const MIN_EXAMPLE_WINDOW_HEIGHT = 560;

export function StartListForm({ input }: { input: StartListInput }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const pasteFieldRef = useRef<TextInput>(null);

  /** The field is last, so the end of the content is the part that the keyboard must not hide. */
  function revealFocusedField() {
    if (pasteFieldRef.current?.isFocused()) scrollViewRef.current?.scrollToEnd();
  }

  function showPreview() {
    Keyboard.dismiss();
    input.readPastedText();
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        contentContainerStyle={styles.content}
      >
        <View style={styles.example}>
          <AppText color="textSecondary">{t('meet.import.introduction')}</AppText>
          {windowHeight >= MIN_EXAMPLE_WINDOW_HEIGHT && <ExampleTable />}
          <AppText variant="caption" color="textSecondary">
            {t('meet.import.columnOrder')}
          </AppText>
        </View>
        <ChooseFileButton isBusy={input.isPickingFile} onPress={input.pickFile} />
        <TextField
          ref={pasteFieldRef}
          label={t('meet.import.pasteLabel')}
          placeholder={t('meet.import.pastePlaceholder')}
          value={input.pastedText}
          onChangeText={input.changePastedText}
          onFocus={revealFocusedField}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={styles.pasteField}
          testID="start-list-text"
        />
      </ScrollView>
      <View style={styles.footer}>
        {input.failure && (
          <Notice
            icon={CircleAlert}
            color="danger"
            title={input.failure.fileName}
            message={input.failure.message}
            testID="start-list-failure"
          />
        )}
        <Button
          label={t('meet.import.showPreview')}
          trailingIcon={ArrowRight}
          disabled={input.pastedText.trim() === ''}
          onPress={showPreview}
          testID="preview-start-list"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  example: { gap: SPACING.md },
  pasteField: { ...TEXT_STYLES.caption, height: 136, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
