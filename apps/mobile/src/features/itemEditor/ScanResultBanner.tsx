import type { ScanResult } from '@shelfwyrm/types';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';

interface ScanResultBannerProps {
  result: ScanResult | null;
  hasUncertainFields: boolean;
}

export function ScanResultBanner({ result, hasUncertainFields }: ScanResultBannerProps): ReactNode {
  if (!result) {
    return (
      <Banner
        icon={ScanLine}
        title="We couldn't read that one"
        message="It didn't use a scan. Your photo is attached, so just add the details."
      />
    );
  }
  return hasUncertainFields ? (
    <Banner
      icon={ScanLine}
      tone="warning"
      message="Filled in from your photo. Check the highlighted fields."
    />
  ) : (
    <Banner icon={ScanLine} tone="success" message="Filled in from your photo." />
  );
}
