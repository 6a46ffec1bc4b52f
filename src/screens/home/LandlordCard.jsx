import { t } from '../../../functions/domain/translation';
import { Button, Card, Row, RowContent } from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { findEmailAddress, findPhoneNumber } from '../../utils/contactLinks';

const BUTTON_STYLE = { flexGrow: 1, flexBasis: 'auto', minWidth: '40%', maxWidth: '100%' };

export const LandlordCard = withLanguageUpdates(function LandlordCard({ contact }) {
  const { callPhone, sendEmail } = useOpenUrl();
  const { name, phone, email, officeHours } = contact ?? {};
  const phoneNumber = findPhoneNumber(phone);
  const emailAddress = findEmailAddress(email);
  const details = [phone, email, officeHours].filter(Boolean).join('\n');
  return (
    <Card>
      {details ? (
        <RowContent icon="business-outline" title={name ?? t('Your landlord')} subtitle={details} />
      ) : (
        <RowContent
          icon="business-outline"
          tone="neutral"
          title={t('Contact details not provided yet')}
          subtitle={name ?? t('You can message your manager inside any request.')}
        />
      )}
      {(phoneNumber || emailAddress) && (
        <Row isWrapping>
          {phoneNumber && (
            <Button
              label={t('Call {{phoneNumber}}', { phoneNumber: phoneNumber.label })}
              icon="call-outline"
              variant="outline"
              onPress={() => callPhone(phoneNumber)}
              style={BUTTON_STYLE}
            />
          )}
          {emailAddress && (
            <Button
              label={t('Email', { context: 'action' })}
              icon="mail-outline"
              variant="outline"
              onPress={() => sendEmail(emailAddress)}
              style={BUTTON_STYLE}
            />
          )}
        </Row>
      )}
    </Card>
  );
});
