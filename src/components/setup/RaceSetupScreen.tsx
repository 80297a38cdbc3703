import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Video from 'lucide-react-native/icons/video';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { getProjectPath, navigateBack } from '@/hooks/navigation';
import { useFocusedFieldScroll } from '@/hooks/setup/useFocusedFieldScroll';
import { useRaceSetup } from '@/hooks/setup/useRaceSetup';
import { formatTextError } from '@/i18n/formatTextError';
import { MAX_NAME_LENGTH } from '@/logic/constants';
import { validateEventName } from '@/logic/eventGroups';
import type { Project, RaceRecord } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

import { FrameRateField } from './FrameRateField';
import { LaneCountField } from './LaneCountField';
import { LaneList } from './LaneList';

/** `race` is undefined for a race that does not exist yet. */
export function RaceSetupScreen({ project, race }: { project: Project; race?: RaceRecord }) {
  const { t } = useTranslation();
  const { form, updateForm, wasSubmitted, submitForm, discardDialogProps, markRemoval } = useRaceSetup(
    project.id,
    race,
  );
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const eventNameRef = useRef<TextInput>(null);
  const { contentRef, revealField, onViewportLayout } = useFocusedFieldScroll(scrollViewRef);
  const isRecorded = race !== undefined && race.status !== 'draft';
  const eventNameError = validateEventName(form.eventName);
  const visibleEventNameError = wasSubmitted || eventNameError === 'tooLong' ? eventNameError : undefined;

  function handleSubmit(destination: 'back' | 'camera') {
    if (!submitForm(destination) && eventNameError) eventNameRef.current?.focus();
  }

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader
        title={t(isRecorded ? 'setup.editTitle' : 'setup.title')}
        subtitle={project.name}
        onBack={() => navigateBack(getProjectPath(project.id))}
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={onViewportLayout}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <TextField
            ref={eventNameRef}
            testID="event-name"
            label={t('setup.eventName')}
            placeholder={t('setup.eventNamePlaceholder')}
            value={form.eventName}
            onChangeText={(eventName) => updateForm({ eventName })}
            onFocus={() => revealField(eventNameRef.current)}
            errorMessage={formatTextError(visibleEventNameError, MAX_NAME_LENGTH, t)}
            autoCorrect={false}
            returnKeyType="done"
          />
          <FrameRateField
            requestedFps={form.requestedFps}
            recordedFps={isRecorded ? race.fps : undefined}
            onChange={(requestedFps) => updateForm({ requestedFps })}
          />
          <View style={styles.lanes}>
            <LaneCountField
              laneCount={form.laneCount}
              onChange={(laneCount) => updateForm({ laneCount })}
              onFocus={revealField}
            />
            <LaneList
              form={form}
              race={race}
              scrollViewRef={scrollViewRef}
              onChange={(entries) => updateForm({ entries })}
              onFocus={revealField}
            />
          </View>
        </View>
      </Animated.ScrollView>

      <View style={styles.footer}>
        {isRecorded ? (
          <Button
            label={t('setup.saveChanges')}
            icon={Check}
            onPress={() => handleSubmit('back')}
            style={styles.mainButton}
            testID="save-race"
          />
        ) : (
          <>
            <Button
              label={t('setup.saveDraft')}
              variant="secondary"
              onPress={() => handleSubmit('back')}
              style={styles.draftButton}
              testID="save-draft"
            />
            <Button
              label={t('setup.continue')}
              icon={Video}
              onPress={() => handleSubmit('camera')}
              style={styles.mainButton}
              testID="continue-setup"
            />
          </>
        )}
      </View>

      <DiscardDialog {...discardDialogProps} />
      <Dialog
        isOpen={markRemoval.isOpen}
        icon={Eraser}
        color="danger"
        title={t('setup.removeMarks.title', { count: markRemoval.lanes.length })}
        message={t('setup.removeMarks.message', {
          count: markRemoval.lanes.length,
          lanes: markRemoval.lanes.join(', '),
        })}
        action={{ label: t('setup.removeMarks.confirm'), onConfirm: markRemoval.onConfirm }}
        onClose={markRemoval.onClose}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  lanes: { gap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  draftButton: { maxWidth: '48%' },
  mainButton: { flex: 1 },
});
