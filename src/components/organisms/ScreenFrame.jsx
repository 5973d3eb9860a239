import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Fill from '@components/atoms/Fill';
import AppHeader from './AppHeader';

/** The toolbar above a screen's content, with the drawer button on a drawer screen and Back on any other. */
export default function ScreenFrame({ children, ...headerProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leadingAction =
    navigation.getState().type === 'drawer'
      ? { icon: 'menu', label: t('openMenu'), onPress: () => navigation.openDrawer() }
      : { icon: 'arrow-left', label: t('back'), onPress: () => navigation.goBack() };

  return (
    <Fill>
      <AppHeader leadingAction={leadingAction} {...headerProps} />
      {children}
    </Fill>
  );
}
