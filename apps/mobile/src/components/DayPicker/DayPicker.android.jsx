import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toDay, toLocalDate } from './localDate';

/** Android's calendar is a dialog. It opens once: every further call would reset its selection. */
export default function DayPicker({ value, min, onPick, onDismiss }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: toLocalDate(value ?? min),
      minimumDate: toLocalDate(min),
      onValueChange: (_, date) => onPick(toDay(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}
