import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFinancialDocSender } from '@screens/App/FinancialDocs/useFinancialDocSender';

/** Returns `[textInvoices, isTexting]`. It opens the SMS composer for each invoice in turn, until one is not sent. */
export function useInvoiceTexting() {
  const navigation = useNavigation();
  const { sendBySms } = useFinancialDocSender();

  return useAsyncAction(async (invoices) => {
    for (const invoice of invoices) {
      if (!(await sendBySms(invoice)) || !navigation.isFocused()) return;
    }
  });
}
