import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

import type { Scheme } from '@/constants/theme';
import type { Language } from '@/domain/settings';

export type DatePickerProps = {
  label: string;
  /** Its UTC fields are the date and time to show, whatever zone the phone is in. */
  wallClock: Date;
  language: Language;
  scheme: Scheme;
  onChange(wallClock: Date): void;
};

/** Mount one at a time: on Android, one's clean-up removes every picker's listeners. */
export function DatePicker({ label, wallClock, language, scheme, onChange }: DatePickerProps) {
  return (
    <NativeDatePicker
      accessibilityLabel={label}
      mode="datetime"
      date={wallClock}
      timeZoneOffsetInMinutes={0}
      locale={language}
      is24hourSource="locale"
      theme={scheme}
      onDateChange={onChange}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
