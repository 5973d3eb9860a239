import { MAX_LINE_COUNT } from '@truckside/domain/financialDocs';
import { FieldArray, useFormikContext } from 'formik';
import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import LineItemRow from '@components/molecules/LineItemRow';
import SectionCard from '@components/molecules/SectionCard';
import { targetSizes } from '@themes/metrics';
import AddLineButtons from './AddLineButtons';
import { isLineComplete, parseLineAmounts } from './financialDocForm';
import LineFields from './LineFields';

const CollapsedLine = memo(function CollapsedLine({ line, index, hasTax, onExpand }) {
  return (
    <>
      <Touchable style={styles.collapsedLine} onPress={() => onExpand(index)}>
        <LineItemRow line={parseLineAmounts(line)} hasTax={hasTax} />
      </Touchable>
      <Divider />
    </>
  );
});

/** The tapped line and every incomplete one show their inputs; the others show as the client will read them. */
export default function LinesEditor({ workOrderIds, onDraftWithAi }) {
  const { t } = useTranslation('financialDocs');
  const { lines, taxPercent } = useFormikContext().values;
  const [expandedIndex, setExpandedIndex] = useState(() => lines.findIndex((line) => !isLineComplete(line)));
  const collapseLine = () => setExpandedIndex(-1);

  function renderLines({ push, remove }) {
    function addLine(line) {
      push(line);
      setExpandedIndex(lines.length);
    }

    function removeLine(index) {
      remove(index);
      collapseLine();
    }

    return (
      <SectionCard>
        {lines.length === 0 && <AppText color="secondaryText">{t('lines.empty')}</AppText>}
        {lines.map((line, index) =>
          index === expandedIndex || !isLineComplete(line) ? (
            <Fragment key={index}>
              <LineFields
                index={index}
                onFocus={() => setExpandedIndex(index)}
                onDone={collapseLine}
                onRemove={() => removeLine(index)}
              />
              <Divider />
            </Fragment>
          ) : (
            <CollapsedLine
              key={index}
              line={line}
              index={index}
              hasTax={taxPercent !== ''}
              onExpand={setExpandedIndex}
            />
          ),
        )}
        {lines.length < MAX_LINE_COUNT && (
          <AddLineButtons lines={lines} workOrderIds={workOrderIds} onAdd={addLine} onDraftWithAi={onDraftWithAi} />
        )}
      </SectionCard>
    );
  }

  return <FieldArray name="lines">{renderLines}</FieldArray>;
}

const styles = StyleSheet.create({ collapsedLine: { justifyContent: 'center', minHeight: targetSizes.standard } });
