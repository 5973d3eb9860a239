import AppText from '@components/atoms/AppText';

export default function ListHeading({ children }) {
  return (
    <AppText isBold role="heading" variant="label" color="secondaryText">
      {children}
    </AppText>
  );
}
