import { useField } from 'formik';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import AppButton from '@components/atoms/AppButton';
import AppIconButton from '@components/atoms/AppIconButton';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import { spacing } from '@themes/metrics';

/**
 * Edits the array in the Formik field `name`. `children(itemName, index, item)` renders one item's fields, and
 * `getRemoveLabel` takes an item's number, from 1.
 */
export default function ArrayField({ name, maxCount, addLabel, getRemoveLabel, createItem, children }) {
  const [{ value: items }, , { setValue: setItems }] = useField(name);
  const removeItem = (removedIndex) => setItems(items.filter((item, index) => index !== removedIndex));
  return (
    <>
      {items.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row gap="xs" style={styles.item}>
            <Fill style={styles.fields}>{children(`${name}.${index}`, index, item)}</Fill>
            <AppIconButton
              icon="close"
              color="secondaryText"
              label={getRemoveLabel(index + 1)}
              onPress={() => removeItem(index)}
            />
          </Row>
        </Fragment>
      ))}
      {items.length < maxCount && (
        <AppButton variant="text" icon="plus" label={addLabel} onPress={() => setItems([...items, createItem()])} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginRight: -spacing.md, marginBottom: spacing.sm },
  fields: { gap: spacing.sm },
});
