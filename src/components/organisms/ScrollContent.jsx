import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import Fill from '@components/atoms/Fill';
import { useBottomInset } from '@hooks/useBottomInset';
import { useFontScale } from '@hooks/useFontScale';
import { maxFontScales, spacing } from '@themes/metrics';

const MAX_STICKY_FOOTER_FRACTION = 0.2;
// `bottomOffset` is measured from the caret. This height holds the rest of the field and a line of its error.
const HEIGHT_BELOW_CARET = 40;

/**
 * A scrolling column of cards. `footer` stays at the bottom and above the keyboard, unless large text makes it so tall
 * that it would cover the focused field there.
 */
export default function ScrollContent({ footer, refreshControl, children }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = footerHeight <= useWindowDimensions().height * MAX_STICKY_FOOTER_FRACTION;
  const heightBelowCaret = HEIGHT_BELOW_CARET * useFontScale(maxFontScales.control);
  return (
    <Fill>
      <KeyboardAwareScrollView
        bottomOffset={heightBelowCaret + (isFooterSticky ? footerHeight : 0)}
        keyboardDismissMode={isFooterSticky ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContainer}
      >
        <View style={[styles.content, !footer && { paddingBottom: bottomInset + spacing.lg }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
