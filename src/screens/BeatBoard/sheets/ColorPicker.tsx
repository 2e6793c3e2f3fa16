import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BEAT_COLORS } from '../../../beats/beat';
import { Text, Touchable } from '../../../components/ui';
import { cornerRadius, MIN_TOUCH_SIZE, space } from '../../../theme';

const COLOR_NAMES = Object.keys(BEAT_COLORS) as (keyof typeof BEAT_COLORS)[];
/** Contrasts with every swatch, in every theme. */
const CHECK_COLOR = '#000000';

interface Props {
  value: string;
  onChange(color: string): void;
}

export function ColorPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('beats');

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="footnote" color="mutedText" weight="600">
        {t('form.color')}
      </Text>
      <View role="radiogroup" aria-label={t('form.color')} style={styles.row}>
        {COLOR_NAMES.map(name => {
          const color = BEAT_COLORS[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`colors.${name}`)}
              aria-checked={color === value}
              style={styles.target}
              onPress={() => onChange(color)}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Check size={18} color={CHECK_COLOR} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
});
