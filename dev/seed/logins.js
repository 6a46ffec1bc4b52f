export const TEST_PASSWORD = 'porchlight';

export const TEST_TOTP_SECRET = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';

export const MAIN_PROPERTY_ID = 'alder-court';

export const TEST_LOGINS = {
  maya: { email: 'maya@tenant.example', fullName: 'Maya Ortiz', summary: 'a year of history' },
  jordan: { email: 'jordan@tenant.example', fullName: 'Jordan Lee', summary: 'just moved in, nothing yet' },
  sam: {
    email: 'sam@tenant.example',
    fullName: 'Sam Okafor',
    summary: 'no online payments, no landlord contact',
  },
  priya: {
    email: 'priya@tenant.example',
    fullName: 'Priya Raman',
    summary: 'two homes, both reports at Apt 1A, autopay, 2FA (npm run manager -- totp priya)',
  },
};

export const TEST_INVITES = { fresh: 'K7M2QX9P', expired: 'B4TR8WZD', used: 'H6NC3VYE' };
