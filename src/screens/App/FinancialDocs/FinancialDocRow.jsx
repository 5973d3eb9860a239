import { useNavigation } from '@react-navigation/native';
import ListRow from '@components/molecules/ListRow';
import { useFormatter } from '@context/FormatterContext';
import { getFinancialDocName } from '@repositories/financialDocs';
import { joinDetails } from '@utils/text';
import { useStatusBadge } from './useStatusBadge';

/** A row, inside a card, that opens the document. */
export default function FinancialDocRow({ financialDoc }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  return (
    <ListRow
      icon="file-document-outline"
      title={getFinancialDocName(financialDoc)}
      subtitle={joinDetails(formatMoney(financialDoc.total), useStatusBadge(financialDoc).label)}
      onPress={() => navigation.push('FinancialDoc', { financialDocId: financialDoc.id })}
    />
  );
}
