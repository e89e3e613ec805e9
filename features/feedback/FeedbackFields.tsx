import {
  FEEDBACK_TYPES,
  getMessageError,
  getMessageLength,
  isEmailValid,
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_LENGTH,
} from '@copriti/core/feedback';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerRow } from '@/components/PickerRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/theme';
import type { FeedbackDraft } from './useFeedbackDraft';

const LENGTH_LIMITS = { min: MIN_MESSAGE_LENGTH, max: MAX_MESSAGE_LENGTH };

interface FeedbackFieldsProps {
  draft: FeedbackDraft;
  onChange: (draft: FeedbackDraft) => void;
  /** Otherwise a field that is empty or still being typed shows no error, unless its text is too long. */
  showsAllErrors: boolean;
}

export function FeedbackFields({ draft, onChange, showsAllErrors }: FeedbackFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [focusedField, setFocusedField] = useState<'message' | 'email' | null>(null);
  const shouldShowError = (field: 'message' | 'email'): boolean =>
    showsAllErrors || (focusedField !== field && draft[field] !== '');

  const length = getMessageLength(draft.message);
  const messageError = getMessageError(draft.message);
  const isTooLong = messageError === 'tooLong';
  const showsMessageError = messageError !== null && (isTooLong || shouldShowError('message'));
  const showsEmailError = !isEmailValid(draft.email) && shouldShowError('email');

  return (
    <>
      <PickerRow
        label={t('feedback.type.label')}
        choices={FEEDBACK_TYPES.map((type) => ({ value: type, label: t(`feedback.type.${type}`) }))}
        selectedValue={draft.type}
        onSelect={(type) => onChange({ ...draft, type })}
      />
      <View>
        <View style={styles.labelRow}>
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('feedback.message.label')}
          </Text>
          <Text
            aria-label={t('feedback.message.counter', { length, ...LENGTH_LIMITS })}
            variant="caption"
            color={isTooLong ? 'danger' : 'textSecondary'}
          >
            {length} / {MAX_MESSAGE_LENGTH}
          </Text>
        </View>
        <TextField
          multiline
          aria-label={t('feedback.message.label')}
          placeholder={t(`feedback.message.placeholder.${draft.type}`)}
          value={draft.message}
          onChangeText={(message) => onChange({ ...draft, message })}
          onFocus={() => setFocusedField('message')}
          onBlur={() => setFocusedField(null)}
          error={showsMessageError ? t(`feedback.message.${messageError}`, LENGTH_LIMITS) : undefined}
          textAlignVertical="top"
          style={styles.message}
        />
      </View>
      <View style={styles.email}>
        <TextField
          label={t('feedback.email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          value={draft.email}
          onChangeText={(email) => onChange({ ...draft, email })}
          onFocus={() => setFocusedField('email')}
          onBlur={() => setFocusedField(null)}
          error={showsEmailError ? t('feedback.email.invalid') : undefined}
        />
        <Text variant="caption" color="textSecondary">
          {t('feedback.email.hint')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // The maximum keeps the caret between the header and the keyboard of a small phone.
  message: { minHeight: 120, maxHeight: 170 },
  email: { gap: SPACING.xs },
});
