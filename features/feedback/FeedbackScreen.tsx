import { getMessageError, isEmailValid } from '@copriti/core/feedback';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING } from '@/theme';
import { FeedbackFields } from './FeedbackFields';
import { FeedbackList } from './FeedbackList';
import { type FeedbackDraft, useFeedbackDraft } from './useFeedbackDraft';
import { useSubmitFeedback } from './useFeedbackQueue';

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useFeedbackDraft();
  const [isSubmitRejected, setIsSubmitRejected] = useState(false);
  const isLargeText = useIsLargeText();
  const submission = useSubmitFeedback();
  // A second tap can arrive before `submission.isPending` has disabled the button.
  const submittedDraftRef = useRef<FeedbackDraft | null>(null);

  function submitDraft(): void {
    if (!draft || draft === submittedDraftRef.current) return;
    // Uncovers an error, or the message's status in the list.
    Keyboard.dismiss();
    const isValid = getMessageError(draft.message) === null && isEmailValid(draft.email);
    setIsSubmitRejected(!isValid);
    if (!isValid) return;

    submittedDraftRef.current = draft;
    submission.mutate(draft, {
      onSuccess: () => setDraft({ ...draft, message: '' }),
      onError: () => (submittedDraftRef.current = null),
    });
  }

  return (
    <Screen
      hasBackButton
      title={t('feedback.title')}
      footer={<Button label={t('feedback.send')} onPress={submitDraft} isDisabled={submission.isPending} />}
    >
      {draft && (
        <ScrollContent>
          <View style={styles.introduction}>
            <Text variant="title" style={styles.invitation}>
              {t('feedback.invitation')}
            </Text>
            {!isLargeText && <GrandmotherPortrait height={88} />}
          </View>
          <FeedbackFields draft={draft} onChange={setDraft} showsAllErrors={isSubmitRejected} />
          <FeedbackList />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  invitation: { flex: 1 },
});
