import type { CalendarDate } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { DateTimeDialog } from './DateTimeDialog';

interface DatePickerProps {
  title: string;
  date: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}

/** A new `title` opens a new picker, so that a range can be asked for in two steps. */
export function DatePicker({ date, minDate, maxDate, ...props }: DatePickerProps): ReactNode {
  return (
    <DateTimeDialog
      key={props.title}
      mode="date"
      initialValue={date}
      minValue={minDate}
      maxValue={maxDate}
      {...props}
    />
  );
}
