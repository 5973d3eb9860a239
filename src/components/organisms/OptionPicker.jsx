import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import EmptyState from '@components/molecules/EmptyState';
import OptionRow from '@components/molecules/OptionRow';
import SearchField from '@components/molecules/SearchField';
import { useStyles } from '@hooks/useStyles';
import { defineSearchText, filterByQuery } from '@utils/search';
import AppHeader from './AppHeader';

const MIN_OPTIONS_FOR_SEARCH = 6;
const getOptionSearchText = defineSearchText((option) => [option.label, option.description]);

/**
 * A full-screen list of `{ value, label, description }` options, shown while mounted. `createAction` is
 * `{ label, onPress(query) }`, for an option that does not exist yet. `emptyMessage` names the next step when `options`
 * is empty.
 */
export default function OptionPicker({
  title,
  options,
  selectedValues,
  isMultiple,
  createAction,
  emptyMessage,
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  function selectOption(value) {
    if (!isMultiple) onDismiss();
    onSelect(value);
  }

  function createOption() {
    onDismiss();
    createAction.onPress(query.trim());
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="slide" onRequestClose={onDismiss}>
      <KeyboardAvoidingView testID="option-picker" behavior="padding" style={styles.screen}>
        <AppHeader title={title} leadingAction={{ icon: 'close', label: t('close'), onPress: onDismiss }} />
        {options.length >= MIN_OPTIONS_FOR_SEARCH && (
          <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
        )}
        <FlatList
          data={filterByQuery(options, query, getOptionSearchText)}
          keyExtractor={(option) => String(option.value)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
          ListEmptyComponent={
            query ? (
              <EmptyState icon="magnify" title={t('noMatches.title')} message={t('noMatches.message')} />
            ) : (
              <EmptyState icon="format-list-checks" title={t('noOptions')} message={emptyMessage} />
            )
          }
          renderItem={({ item }) => (
            <OptionRow
              label={item.label}
              description={item.description}
              isMultiple={isMultiple}
              isSelected={selectedValues.includes(item.value)}
              onPress={() => selectOption(item.value)}
            />
          )}
        />
        {(createAction || isMultiple) && (
          <ActionBar>
            {createAction && (
              <AppButton variant="outlined" icon="plus" label={createAction.label} onPress={createOption} />
            )}
            {isMultiple && <AppButton label={t('done')} onPress={onDismiss} />}
          </ActionBar>
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.surface }, content: { flexGrow: 1 } });
