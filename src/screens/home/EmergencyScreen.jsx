import { t } from '../../../functions/domain/translation';
import { Button, Card, Column, IconTile, Row, RowContent, Screen, Text } from '../../components/ui';
import { EMERGENCY_SERVICES_PHONE } from '../../config/constants';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLandlordContact } from '../../hooks/useProperty';
import { findEmergencyPhoneNumber, findPhoneNumber } from '../../utils/contactLinks';

const GUIDANCE = [
  {
    icon: 'cloud-outline',
    tone: 'warning',
    title: 'You smell gas',
    steps: [
      'Get everyone outside now.',
      'Don’t use switches, flames or your phone indoors.',
      `Call ${EMERGENCY_SERVICES_PHONE} from outside.`,
    ],
  },
  {
    icon: 'flame-outline',
    tone: 'danger',
    title: 'Fire or smoke',
    steps: [
      'Get out, closing doors behind you. Take the stairs.',
      `Call ${EMERGENCY_SERVICES_PHONE} from outside.`,
      'Don’t go back in.',
    ],
  },
  {
    icon: 'water-outline',
    tone: 'info',
    title: 'Flooding',
    steps: [
      'Shut off the water if you can reach the valve safely.',
      'Stay out of water near outlets or appliances.',
      'Call your landlord.',
    ],
  },
];

/** Shows the contact's text in full, because it may hold hours or instructions and no number. */
function LandlordPhones({ contact }) {
  const { emergencyPhone, phone } = contact ?? {};
  if (!emergencyPhone && !phone) return null;
  return (
    <Card>
      {emergencyPhone && (
        <RowContent icon="call-outline" title={t('Emergency line')} subtitle={emergencyPhone} />
      )}
      {!findPhoneNumber(emergencyPhone) && phone && (
        <RowContent icon="business-outline" title={t('Your landlord')} subtitle={phone} />
      )}
    </Card>
  );
}

export default function EmergencyScreen() {
  const { callPhone } = useOpenUrl();
  const contact = useLandlordContact().data;
  const landlordPhone = findEmergencyPhoneNumber(contact);
  return (
    <Screen
      title={t('Emergency help')}
      footer={
        <>
          <Button
            label={`Call ${EMERGENCY_SERVICES_PHONE}`}
            icon="call"
            variant="danger"
            onPress={() => callPhone(findPhoneNumber(EMERGENCY_SERVICES_PHONE))}
          />
          {landlordPhone && (
            <Button
              label={`Call ${landlordPhone.label}`}
              icon="call-outline"
              variant="outline"
              onPress={() => callPhone(landlordPhone)}
            />
          )}
        </>
      }
    >
      <Text color="textSecondary">
        {t('If anyone is in danger, call first. A repair request may not be read right away.')}
      </Text>
      <LandlordPhones contact={contact} />
      {GUIDANCE.map(({ icon, tone, title, steps }) => (
        <Card key={title}>
          <Row>
            <IconTile name={icon} tone={tone} />
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Row>
          <Column gap="xs">
            {steps.map((step, index) => (
              <Row key={step} accessible gap="sm" style={{ alignItems: 'flex-start' }}>
                <Text variant="amount" color="textSecondary" style={{ flexShrink: 0 }}>
                  {index + 1}.
                </Text>
                <Text>{step}</Text>
              </Row>
            ))}
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
