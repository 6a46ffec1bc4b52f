import { Banner } from './ui';

/** Stands in for figures that the tenancy's invalid terms leave unknown. */
export function LandlordDataBanner() {
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title="Your landlord needs to fix your rent details"
      message="Ask them to check your rent, due day and currency."
    />
  );
}
