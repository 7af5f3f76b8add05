import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { DatePickerProps } from '../../application/ports/DatePicker';
import { convertFromDeviceDate, convertToDeviceDate } from '../../domain/calendar';
import { Button } from '../../ui/components/Button';
import { Sheet } from '../../ui/overlays/Sheet';

function buildDateRange({ minDate, maxDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minDate ? convertToDeviceDate(minDate) : undefined,
    maximumDate: maxDate ? convertToDeviceDate(maxDate) : undefined,
  };
}

function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertToDeviceDate(props.value),
      ...buildDateRange(props),
      onValueChange: (_event, date) => props.onSelect(convertFromDeviceDate(date)),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDateSheet(props: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(props.value);

  return (
    <Sheet title={props.title} onClose={props.onDismiss}>
      {slideOut => (
        <>
          <View className="items-center">
            <DateTimePicker
              mode="date"
              display="inline"
              locale={`${i18n.language}-IN`}
              value={convertToDeviceDate(date)}
              {...buildDateRange(props)}
              onValueChange={(_event, deviceDate) => setDate(convertFromDeviceDate(deviceDate))}
            />
          </View>
          <Button label={t('done')} onPress={() => slideOut(() => props.onSelect(date))} />
        </>
      )}
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}
