import type { DateRange, PlanResult } from '@copriti/core/activities';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import { ReminderToggle } from './ReminderToggle';
import { SavePlanButtons } from './SavePlanButtons';
import type { Plan } from './planRepository';

interface PlanActionsProps {
  savedPlan: Plan | undefined;
  placeId: string;
  range: DateRange;
  result: PlanResult;
}

export function PlanActions({ savedPlan, ...newPlanProps }: PlanActionsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.actions, { borderColor: colors.divider }]}>
      {savedPlan ? <ReminderToggle plan={savedPlan} /> : <SavePlanButtons {...newPlanProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: -SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
});
