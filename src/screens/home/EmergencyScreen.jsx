import { t } from '../../../functions/domain/translation';
import { Button, Card, Column, IconTile, Row, RowContent, Screen, Text } from '../../components/ui';
import { EMERGENCY_SERVICES_PHONE } from '../../config/constants';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLandlordContact } from '../../hooks/useProperty';
import { findEmergencyPhoneNumber, findPhoneNumber } from '../../utils/contactLinks';

const getGuidance = () => [
  {
    icon: 'cloud-outline',
    tone: 'warning',
    title: t('You smell gas'),
    steps: [
      t('Get everyone outside now.'),
      t('Don’t use switches, flames or your phone indoors.'),
      t('Call {{phoneNumber}} from outside.', { phoneNumber: EMERGENCY_SERVICES_PHONE }),
    ],
  },
  {
    icon: 'flame-outline',
    tone: 'danger',
    title: t('Fire or smoke'),
    steps: [
      t('Get out, closing doors behind you. Take the stairs.'),
      t('Call {{phoneNumber}} from outside.', { phoneNumber: EMERGENCY_SERVICES_PHONE }),
      t('Don’t go back in.'),
    ],
  },
  {
    icon: 'water-outline',
    tone: 'info',
    title: t('Flooding'),
    steps: [
      t('Shut off the water if you can reach the valve safely.'),
      t('Stay out of water near outlets or appliances.'),
      t('Call your landlord.'),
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
            label={t('Call {{phoneNumber}}', { phoneNumber: EMERGENCY_SERVICES_PHONE })}
            icon="call"
            variant="danger"
            onPress={() => callPhone(findPhoneNumber(EMERGENCY_SERVICES_PHONE))}
          />
          {landlordPhone && (
            <Button
              label={t('Call {{phoneNumber}}', { phoneNumber: landlordPhone.label })}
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
      {getGuidance().map(({ icon, tone, title, steps }) => (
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
