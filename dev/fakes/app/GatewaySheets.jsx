import { useState } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { Button, Chips, FormField, Sheet, Text } from '../../../src/components/ui';
import { useServices } from '../../../src/context/AppContext';
import { useValidatedForm } from '../../../src/hooks/useValidatedForm';
import { describeTestCard } from '../testCards';

// These sheets stand in for a payment provider's own. Only the last four digits leave them.

function createDigitsSchema(pattern, message) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/[\s/-]/g, '')),
    v.regex(pattern, message),
  );
}

const EXPIRY_PATTERN = /^(0?[1-9]|1[0-2])(?:20)?(\d\d)$/;

function toExpiryMonth(digits) {
  const [, month, year] = digits.match(EXPIRY_PATTERN);
  return `20${year}-${month.padStart(2, '0')}`;
}

const cardSchema = v.object({
  number: createDigitsSchema(/^\d{15,16}$/, 'Enter the 15 or 16 digits on your card.'),
  expiry: createDigitsSchema(EXPIRY_PATTERN, 'Enter the month and year, like 08/29.'),
  securityCode: createDigitsSchema(/^\d{3,4}$/, 'Enter the 3 or 4 digit code.'),
});

const bankSchema = v.object({
  routingNumber: createDigitsSchema(/^\d{9}$/, 'Enter the 9-digit routing number.'),
  accountNumber: createDigitsSchema(/^\d{4,17}$/, 'Enter your account number.'),
});

const ACCOUNT_TYPES = ['Checking', 'Savings'].map((type) => ({ value: type, label: type }));

function CardForm({ onSubmit }) {
  const form = useValidatedForm(cardSchema, { number: '', expiry: '', securityCode: '' });
  return (
    <>
      <FormField form={form} name="number" label="Card number" inputMode="numeric" icon="card-outline" />
      <FormField form={form} name="expiry" label="Expiry" placeholder="MM/YY" inputMode="numeric" />
      <FormField form={form} name="securityCode" label="Security code" inputMode="numeric" />
      <Button
        label="Save card"
        onPress={form.handleSubmit(({ number, expiry }) =>
          onSubmit(describeTestCard(number, toExpiryMonth(expiry))),
        )}
      />
    </>
  );
}

function BankForm({ onSubmit }) {
  const form = useValidatedForm(bankSchema, { routingNumber: '', accountNumber: '' });
  const [brand, setBrand] = useState('Checking');
  const submitForm = ({ accountNumber }) =>
    onSubmit({ kind: 'bank', brand, last4: accountNumber.slice(-4), funding: null });
  return (
    <>
      <Chips label="Account type" options={ACCOUNT_TYPES} value={brand} onChange={setBrand} />
      <FormField form={form} name="routingNumber" label="Routing number" inputMode="numeric" />
      <FormField form={form} name="accountNumber" label="Account number" inputMode="numeric" />
      <Button label="Link account" onPress={form.handleSubmit(submitForm)} />
    </>
  );
}

function VerificationForm({ onSubmit }) {
  return (
    <>
      <Text>Your bank asks you to approve this payment.</Text>
      <Button label="Approve payment" onPress={() => onSubmit(true)} />
      <Button label="Don’t approve" variant="outline" onPress={() => onSubmit(null)} />
    </>
  );
}

const SHEETS = {
  card: { title: 'Card details', Form: CardForm },
  bank: { title: 'Bank details', Form: BankForm },
  verification: { title: 'Verify with your bank', Form: VerificationForm },
};

export function GatewaySheets() {
  const { kind, isOpen, resolve } = useStore(useServices().paymentGateway.sheetStore);
  const { title, Form } = SHEETS[kind];
  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => resolve(null)}>
      <Form onSubmit={resolve} />
      <Text variant="secondary" isCentered>
        Porchlight never sees or stores the full number.
      </Text>
    </Sheet>
  );
}
