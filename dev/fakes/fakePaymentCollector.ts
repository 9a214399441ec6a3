import { formatMoney } from '@shelfwyrm/logic';
import type { PaymentCollector } from '@/platform/types';
import type { ShowChoiceDialog } from './choiceDialog';

export function createFakePaymentCollector(showChoiceDialog: ShowChoiceDialog): PaymentCollector {
  return {
    async collectPaymentToken(totalCents) {
      const title = `Test payment: ${formatMoney(totalCents, 'USD', 'en-US')}`;
      return (await showChoiceDialog(title, ['Use the test card'])) ? 'test-card' : null;
    },
    async collectPayoutAccountId() {
      return (await showChoiceDialog('Test payouts', ['Use the test bank account']))
        ? 'test-bank-account'
        : null;
    },
  };
}
