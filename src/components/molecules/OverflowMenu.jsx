import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppIconButton from '@components/atoms/AppIconButton';
import ActionSheet from './ActionSheet';

/** A toolbar button that opens `items` in an ActionSheet. Falsy items are skipped. */
export default function OverflowMenu({ title, items, color = 'onToolbar', label }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!items.some(Boolean)) return null;
  return (
    <>
      <AppIconButton
        icon="dots-vertical"
        color={color}
        label={label ?? t('moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} items={items.filter(Boolean)} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
