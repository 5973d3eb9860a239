import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFinancialDocSender } from '@screens/App/FinancialDocs/useFinancialDocSender';

/**
 * `textInvoices(invoices)` opens the SMS composer for one invoice after another. An invoice is marked as sent before
 * its composer opens, because a draft has no link, so `interruptedId` names the one whose text was cancelled or failed.
 */
export function useInvoiceTexting() {
  const navigation = useNavigation();
  const { sendBySms } = useFinancialDocSender();
  const [interruptedId, setInterruptedId] = useState(null);

  const [textInvoices, isTexting] = useAsyncAction(async (invoices) => {
    for (const invoice of invoices) {
      setInterruptedId(invoice.id);
      const result = await sendBySms(invoice);
      if (result === 'cancelled') return;
      setInterruptedId(null);
      // Android reports "unknown" for a cancelled text too, so continuing would leave the user no way to stop.
      if (result === 'unknown' || !navigation.isFocused()) return;
    }
  });

  return { textInvoices, isTexting, interruptedId: isTexting ? null : interruptedId };
}
