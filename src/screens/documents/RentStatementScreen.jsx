import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyView, Field, Screen, Text, useInputStyle } from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';
import { useAction } from '../../hooks/useAction';
import { useHomeClock, useToday } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useParties } from '../../hooks/useParties';

const WHOLE_TENANCY = 'whole';

function listYears(startDate, today) {
  const lastYear = Number(today.slice(0, 4));
  const firstYear = Math.min(lastYear, Number((startDate ?? today).slice(0, 4)));
  return Array.from({ length: lastYear - firstYear + 1 }, (value, index) => String(lastYear - index));
}

export default function RentStatementScreen() {
  const colors = useColors();
  const boxStyle = useInputStyle({});
  const { recordExports } = useTenantStores();
  const tenancy = useTenancy();
  const clock = useHomeClock();
  const parties = useParties();
  const isOffline = useIsOffline();
  const years = listYears(tenancy.startDate, useToday());
  const [period, setPeriod] = useState(WHOLE_TENANCY);
  const shareAction = useAction(() =>
    recordExports.shareRentStatement({
      tenancy,
      parties,
      clock,
      year: period === WHOLE_TENANCY ? null : Number(period),
    }),
  );

  const footer = (
    <>
      <Button
        label="Share as PDF"
        icon="share-outline"
        isBusy={shareAction.isPending}
        isDisabled={isOffline}
        onPress={shareAction.run}
      />
      {isOffline && (
        <Text variant="secondary" isCentered>
          You need a connection to gather your full history.
        </Text>
      )}
    </>
  );
  return (
    <Screen title="Rent statement" footer={footer}>
      <EmptyView
        icon="reader-outline"
        title="Your rent, on the record"
        message="Every charge, payment, surcharge and return with a running balance. Ready for your next landlord or a dispute."
      />
      <Field label="Period">
        <View style={boxStyle}>
          <Picker
            accessibilityLabel="Period"
            selectedValue={period}
            onValueChange={setPeriod}
            dropdownIconColor={colors.textSecondary}
            itemStyle={{ color: colors.text }}
            style={{
              flex: 1,
              minHeight: 48,
              borderWidth: 0,
              fontSize: 16,
              color: colors.text,
              backgroundColor: colors.card,
            }}
          >
            <Picker.Item label="Whole tenancy" value={WHOLE_TENANCY} />
            {years.map((year) => (
              <Picker.Item key={year} label={year} value={year} />
            ))}
          </Picker>
        </View>
      </Field>
    </Screen>
  );
}
