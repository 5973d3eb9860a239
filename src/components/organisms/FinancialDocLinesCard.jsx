import { isPositiveAmount } from '@truckside/domain/money';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import LineItemRow from '@components/molecules/LineItemRow';
import SectionCard from '@components/molecules/SectionCard';
import TotalRows from '@components/molecules/TotalRows';

/** The read-only lines and totals of an estimate or invoice. It needs a FormatterProvider, and no session. */
export default function FinancialDocLinesCard({ financialDoc }) {
  const hasTax = isPositiveAmount(financialDoc.taxRate);
  return (
    <SectionCard>
      {financialDoc.lines.map((line, index) => (
        <Fragment key={index}>
          <LineItemRow line={line} hasTax={hasTax} />
          <Divider />
        </Fragment>
      ))}
      <TotalRows financialDoc={financialDoc} />
    </SectionCard>
  );
}
