import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';

/** Opens a new estimate or invoice with the route parameters `editorParams`, and drafts its lines at once. */
export default function DraftWithAiButton({ editorParams }) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  return (
    <AppButton
      variant="outlined"
      icon="creation-outline"
      label={t(`draftFrom.${editorParams.type}`)}
      onPress={() => navigation.navigate('FinancialDocForm', { ...editorParams, startsAiDraft: true })}
    />
  );
}
