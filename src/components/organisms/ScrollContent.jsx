import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import Fill from '@components/atoms/Fill';
import { useBottomInset } from '@hooks/useBottomInset';
import { spacing } from '@themes/metrics';

/** A scrolling column of cards. `footer` stays at the bottom and above the keyboard. */
export default function ScrollContent({ footer, refreshControl, children }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Fill>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContainer}
      >
        <View style={[styles.content, !footer && { paddingBottom: bottomInset + spacing.lg }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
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
