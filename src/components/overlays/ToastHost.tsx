import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, surfaces, tones } from '../../theme/tokens';
import { useStore } from '../../utils/store';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Text } from '../Text';
import { currentToast } from './toast';

const SHORT_MS = 4_000;
const LONG_MS = 10_000;
/** Clears the tab bar and a sheet's buttons. */
const LIFT = 84;

const dismiss = () => currentToast.set(null);

export function ToastHost() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const shown = useStore(currentToast);

  useEffect(() => {
    if (shown) {
      const timer = setTimeout(
        dismiss,
        shown.isError || shown.action ? LONG_MS : SHORT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [shown]);

  return (
    <View role="log" style={[styles.host, { bottom: bottom + LIFT }]}>
      {shown && (
        <Row gap="none" style={styles.toast}>
          <Icon
            name={shown.isError ? 'alert-circle' : 'check-circle'}
            colour={tones[shown.isError ? 'danger' : 'success'].ink}
          />
          <Text style={styles.message}>{shown.message}</Text>
          {shown.action && (
            <Button
              variant="text"
              label={shown.action.label}
              onPress={() => {
                dismiss();
                shown.action?.onPress();
              }}
            />
          )}
          <IconButton
            plain
            icon="close"
            label={t('common.dismiss')}
            onPress={dismiss}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...surfaces.card,
    ...surfaces.floating,
    maxWidth: 560,
    paddingLeft: space.md,
  },
  message: { padding: space.sm },
});
