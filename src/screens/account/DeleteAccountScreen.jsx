import { useState } from 'react';
import { calculateBalance } from '../../../functions/domain/balance';
import { mergeCharges } from '../../../functions/domain/charges';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { Banner, Button, ListRow, RowGroup, Screen, Text, TextField } from '../../components/ui';
import { useAppStores, useDevice, useTenancy } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useHomeName, useTenancies } from '../../hooks/useHomes';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useQuery } from '../../hooks/useQuery';
import { getUnpaidChargesQuery, getUnreconciledChargesQuery } from '../../services/queries';
import { ReportExportRows } from './ReportExportRows';

function MoneyWarnings({ tenancy }) {
  const unpaid = useQuery(getUnpaidChargesQuery(tenancy.id)).data ?? [];
  const unreconciled = useQuery(getUnreconciledChargesQuery(tenancy.id)).data ?? [];
  const { dueCents, upcomingCents, creditCents, processingCents } = calculateBalance(
    mergeCharges(unpaid, unreconciled),
    useToday(),
  );
  const homeName = useHomeName(tenancy.id);
  const owedCents = dueCents + upcomingCents - creditCents;
  const formatAmount = (cents) => formatMoney(cents, tenancy.currency);
  return (
    <>
      {owedCents > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={
            homeName
              ? t('You have {{amount}} unpaid at {{homeName}}', { amount: formatAmount(owedCents), homeName })
              : t('You have {{amount}} unpaid', { amount: formatAmount(owedCents) })
          }
          message={t('Deleting your account doesn’t cancel it.')}
        />
      )}
      {owedCents < 0 && (
        <Banner
          tone="info"
          icon="pricetag-outline"
          title={
            homeName
              ? t('You have {{amount}} of credit at {{homeName}}', {
                  amount: formatAmount(-owedCents),
                  homeName,
                })
              : t('You have {{amount}} of credit', { amount: formatAmount(-owedCents) })
          }
          message={t('Ask your landlord about it before you go.')}
        />
      )}
      {processingCents > 0 && (
        <Banner
          tone="info"
          icon="time-outline"
          title={
            homeName
              ? t('{{amount}} is processing at {{homeName}}', {
                  amount: formatAmount(processingCents),
                  homeName,
                })
              : t('{{amount}} is processing', { amount: formatAmount(processingCents) })
          }
          message={t('That payment will still go through.')}
        />
      )}
    </>
  );
}

function StatementRow({ tenancyId, onPress }) {
  const homeName = useHomeName(tenancyId);
  return (
    <ListRow
      icon="download-outline"
      title={
        homeName
          ? t('Save the rent statement for {{homeName}}', { homeName })
          : t('Save your rent statement first')
      }
      subtitle={t('You won’t be able to get it afterwards.')}
      onPress={onPress}
    />
  );
}

function DeletionForm({ isOffline, children }) {
  const { security } = useAppStores();
  const [typedWord, setTypedWord] = useState('');
  const deletionAction = useAction(security.deleteAccount);
  const confirmationWord = t('DELETE');
  const isConfirmed = typedWord.trim().toUpperCase() === confirmationWord;
  const footer = (
    <>
      <Button
        label={t('Delete my account')}
        variant="danger"
        isBusy={deletionAction.isPending}
        isDisabled={!isConfirmed || isOffline}
        onPress={deletionAction.run}
      />
      {isOffline && (
        <Text variant="secondary" isCentered>
          {t('You need a connection to delete your account.')}
        </Text>
      )}
    </>
  );
  return (
    <Screen title={t('Delete account')} footer={footer}>
      <Text color="textSecondary">{t('This signs you out everywhere and can’t be undone.')}</Text>
      {children}
      <TextField
        label={t('Type {{confirmationWord}} to confirm', { confirmationWord })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}

function TenantDeletion({ navigation }) {
  const tenancies = useTenancies().data;
  return (
    <DeletionForm isOffline={useIsOffline()}>
      {tenancies.map((tenancy) => (
        <MoneyWarnings key={tenancy.id} tenancy={tenancy} />
      ))}
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('What’s removed')}
          subtitle={t(
            'Your sign-in, profile, payment methods, autopay, photos, move-in and move-out reports, insurance files and notifications.',
          )}
        />
        <ListRow
          icon="archive-outline"
          tone="neutral"
          title={t('What your landlord keeps')}
          subtitle={t(
            'Payments and receipts, as the law requires, and the text of your requests and messages, no longer under your name.',
          )}
        />
      </RowGroup>
      <RowGroup>
        {tenancies.map(({ id }) => (
          <StatementRow
            key={id}
            tenancyId={id}
            onPress={() => navigation.navigate('HomeStatement', { tenancyId: id })}
          />
        ))}
      </RowGroup>
      {tenancies.map((tenancy) => (
        <ReportExportRows key={tenancy.id} tenancy={tenancy} />
      ))}
    </DeletionForm>
  );
}

export default function DeleteAccountScreen({ navigation }) {
  const isOnline = useDevice((state) => state.isOnline);
  if (useTenancy()) return <TenantDeletion navigation={navigation} />;
  return (
    <DeletionForm isOffline={!isOnline}>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('What’s removed')}
          subtitle={t('Your email address and password. You can create a new account with a later invite.')}
        />
      </RowGroup>
    </DeletionForm>
  );
}
