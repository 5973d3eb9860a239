import { STAR_VALUES } from '@truckside/domain/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';

export default function StarRating({ stars, color = 'warning' }) {
  const { t } = useTranslation('portal');
  return (
    <View accessible role="img" aria-label={t('reviews.stars', { count: stars })} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <AppIcon key={value} name={value <= Math.round(stars) ? 'star' : 'star-outline'} size={20} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
