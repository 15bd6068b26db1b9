import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { ChipRow } from '@/lib/components/ChipRow';
import { SegmentedTabs } from '@/lib/components/SegmentedTabs';
import { Text } from '@/lib/components/Text';
import { TextField, type TextFieldProps } from '@/lib/components/TextField';
import { useHasLargeText } from '@/lib/components/use-has-large-text';
import { useIosLiveRegion } from '@/lib/components/use-ios-live-region';
import { formatNumber } from '@/lib/format/numbers';
import { spacing } from '@/lib/theme/tokens';

import type { TextFieldName } from './calculator-form';
import { InstrumentField } from './InstrumentField';
import type { Calculator } from './use-calculator';

const RISK_PRESETS = ['0.5', '1', '2'];
const MAX_TEXT_LENGTH = 20;
const BALANCE_FLEX = 1.4;
// "0" and "0," are out of range, but they are also how "0,5" starts.
const UNFINISHED_FRACTION_PATTERN = /^0[.,]?$/;

export function CalculatorFields({ calculator }: { calculator: Calculator }) {
  const { t } = useLingui();
  const { form, updateForm, fields } = calculator;
  const [focusedName, setFocusedName] = useState<TextFieldName | null>(null);
  const hasLargeText = useHasLargeText();
  const groupStyle = hasLargeText ? styles.fields : styles.row;

  function bindField(name: TextFieldName, flex = 1): Omit<TextFieldProps, 'label'> {
    const isUnfinished = name === focusedName && UNFINISHED_FRACTION_PATTERN.test(form[name]);
    return {
      value: form[name],
      onChangeText: (text) => updateForm({ [name]: text }),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName(null),
      error: isUnfinished ? undefined : fields[name].error,
      inputMode: 'decimal',
      returnKeyType: 'done',
      maxLength: MAX_TEXT_LENGTH,
      selectTextOnFocus: true,
      style: hasLargeText ? undefined : { flex },
    };
  }

  const stopDistance = fields.stopPips.value && formatNumber(fields.stopPips.value, 0, 1);
  const distanceMessage = stopDistance ? t`Distancia: ${stopDistance} pips` : fields.stopPips.error;
  useIosLiveRegion(form.stopMode === 'prices' ? distanceMessage : undefined);

  return (
    <View style={styles.fields}>
      <InstrumentField
        contract={calculator.contract}
        pricesBySymbol={calculator.pricesBySymbol}
        onChange={(instrument) => updateForm({ instrument, entryPrice: '', stopPrice: '' })}
      />
      <View style={groupStyle}>
        <TextField label={t`Balance`} suffix="USD" {...bindField('balance', BALANCE_FLEX)} />
        <TextField label={t`Riesgo`} suffix="%" {...bindField('riskPct')} />
      </View>
      <View>
        <ChipRow wrap>
          {RISK_PRESETS.map((riskPct) => (
            <Chip
              key={riskPct}
              label={`${riskPct}%`}
              accessibilityLabel={t`Arriesgar ${riskPct}%`}
              selected={fields.riskPct.value === riskPct}
              onPress={() => updateForm({ riskPct })}
            />
          ))}
        </ChipRow>
        <SegmentedTabs
          inline
          options={[
            { value: 'pips', label: t`Stop en pips` },
            { value: 'prices', label: t`Por precio` },
          ]}
          value={form.stopMode}
          onChange={(stopMode) => updateForm({ stopMode })}
        />
      </View>
      {form.stopMode === 'pips' ? (
        <View style={groupStyle}>
          <TextField label={t`Stop`} suffix={t`pips`} {...bindField('stopPips')} />
        </View>
      ) : (
        <>
          <View style={groupStyle}>
            <TextField label={t`Entrada`} {...bindField('entryPrice')} />
            <TextField label={t`Stop`} {...bindField('stopPrice')} />
          </View>
          <Text
            aria-live="polite"
            variant="caption"
            color={fields.stopPips.error ? 'negative' : 'textSecondary'}
          >
            {distanceMessage}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
