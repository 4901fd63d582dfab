import { SUBJECT_COLOURS } from '@chalkweek/contract/defaults';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ControlProps, Field } from '../../../components/fields/Field';
import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Tappable } from '../../../components/Tappable';
import { colours, radii, space } from '../../../theme/tokens';

export function ColourField({
  label,
  value,
  error,
  onChange,
}: ControlProps<string>) {
  const { t } = useTranslation();
  const chosen = value?.toUpperCase();
  return (
    <Field label={label}>
      <Row
        wrap
        gap="xs"
        role="radiogroup"
        aria-label={label}
        style={styles.swatches}
      >
        {SUBJECT_COLOURS.map((colour, position) => (
          <Tappable
            key={colour}
            role="radio"
            aria-label={t('setup.subjects.swatch', { number: position + 1 })}
            aria-checked={colour === chosen}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: colour }]}
          >
            {colour === chosen && (
              <Icon name="check-bold" colour={colours.onFill} />
            )}
          </Tappable>
        ))}
      </Row>
      <TextField
        label={t('setup.subjects.ownColour')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        error={error && t('fields.format.colour')}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { marginBottom: space.xs },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
