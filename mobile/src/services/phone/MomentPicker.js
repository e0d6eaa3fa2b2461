import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { BigButton } from "../../components/BigButton.js";
import { BottomPanel } from "../../components/BottomPanel.js";
import { useWording } from "../../hooks/wording.js";
import { palette } from "../../theme/index.js";

// The pickers work in the phone's zone, so only the digits on their faces go in and out.
const toDate = (mode, value) =>
  parseISO(mode === "date" ? `${value}T12:00` : `2020-01-15T${value}`);
const toValue = (mode, date) => format(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm");

function AndroidPicker({ mode, value, onPick, onClose }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toDate(mode, value),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => onPick(toValue(mode, date)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => open(), []);
  return null;
}

function IosPicker({ mode, value, title, onPick, onClose }) {
  const { say, language } = useWording();
  const [date, setDate] = useState(() => toDate(mode, value));

  return (
    <BottomPanel title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        value={date}
        display={mode === "date" ? "inline" : "spinner"}
        locale={language === "tr" ? "tr-TR" : "en-GB"}
        themeVariant="light"
        accentColor={palette.brand}
        style={styles.picker}
        onValueChange={(_event, picked) => setDate(picked)}
      />
      <BigButton label={say("common.done")} onPress={() => onPick(toValue(mode, date))} />
    </BottomPanel>
  );
}

/** Open while mounted. `mode` is "date" or "time", and values are "2027-01-07" or "09:00". */
export const MomentPicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
