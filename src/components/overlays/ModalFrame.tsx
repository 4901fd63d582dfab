import {
  KeyboardAvoidingView,
  Modal,
  type ModalProps,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, space, surfaces } from '../../theme/tokens';
import { createLayers } from './layers';

const useIsCovered = createLayers();

interface Props extends Pick<ModalProps, 'visible' | 'onDismiss' | 'children'> {
  label: string;
  width: number;
  /** Fixes the height, where the content's would jump about. */
  height?: number;
  /** Stands on the window's bottom edge. */
  docked?: boolean;
  onClose: () => void;
}

/** A white panel over a dimmed window, kept clear of the keyboard. */
export function ModalFrame({
  label,
  width,
  height,
  docked,
  onClose,
  children,
  ...modal
}: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useIsCovered();
  return (
    <Modal
      {...modal}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      // A phone hides a covered modal by itself.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.window,
            docked ? styles.bottom : styles.middle,
            { paddingTop: top + space.lg },
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { maxWidth: width, height },
              docked && [styles.docked, { paddingBottom: bottom }],
            ]}
          >
            {children}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={styles.outside}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  window: { flex: 1, alignItems: 'center' },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
  middle: { justifyContent: 'center', padding: space.lg },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    ...surfaces.floating,
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colours.card,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
