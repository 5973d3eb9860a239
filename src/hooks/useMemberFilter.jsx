import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import OptionPicker from '@components/organisms/OptionPicker';
import { getMemberOptions } from '@repositories/members';
import { useRecord, useRecords } from './useRecords';

/** Returns the chosen `memberId` (undefined for everyone), its toolbar action, and the element with its picker and banner. */
export function useMemberFilter() {
  const { t } = useTranslation('team');
  const [memberId, setMemberId] = useState(undefined);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const members = useRecords('members');
  const member = useRecord('members', memberId);
  const openPicker = () => setIsPickerOpen(true);

  const filterElement = (
    <>
      {member && (
        <NoticeBanner
          tone="primary"
          icon="filter-variant"
          message={t('filter.active', { name: member.name })}
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <OptionPicker
          title={t('filter.label')}
          options={[{ value: undefined, label: t('filter.everyone') }, ...getMemberOptions(members, [memberId])]}
          selectedValues={[memberId]}
          onSelect={setMemberId}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );

  return {
    memberId,
    filterElement,
    filterAction: { icon: 'filter-variant', label: t('filter.label'), onPress: openPicker },
  };
}
