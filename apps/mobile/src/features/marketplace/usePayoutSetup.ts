import { AppError } from '@shelfwyrm/types';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useBackend } from '@/api/BackendContext';
import { assertOnline } from '@/api/callableClient';
import { usePlatform } from '@/platform/PlatformContext';
import type { PaymentCollector, Platform } from '@/platform/types';
import { showErrorToast, showToast } from '@/state/toastStore';

/** Returns the payment vendor's screens, or throws the reason why they cannot open. */
export function requirePaymentCollector({ paymentCollector, network }: Platform): PaymentCollector {
  if (!paymentCollector)
    throw new AppError('payments_unavailable', 'No PaymentCollector is configured');
  assertOnline(network, 'collectPayment');
  return paymentCollector;
}

export function usePayoutSetup(): UseMutationResult<void, unknown, void> {
  const platform = usePlatform();
  const { callFunction } = useBackend();
  return useMutation({
    async mutationFn() {
      const payoutAccountId = await requirePaymentCollector(platform).collectPayoutAccountId();
      if (payoutAccountId === null) return;
      await callFunction('registerPayoutAccount', { payoutAccountId });
      showToast('Payouts are set up.');
    },
    onError: showErrorToast,
  });
}
