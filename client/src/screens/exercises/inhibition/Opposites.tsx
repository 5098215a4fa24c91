import {
  opposites,
  type Opposites,
} from '@unaga/core/exercises/inhibition/opposites';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Key } from '../../../player/views/Key';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius, space } from '../../../theme';

const LEGEND_HEIGHT = 44;

function Scene({ question, phase, outcome }: SceneProps<Opposites>) {
  const { t } = useTranslation();
  const { pairs, shown, answer, options } = question;
  const tray = useTray(options.length);
  const disc = Math.min(
    tray.above.height - LEGEND_HEIGHT,
    tray.above.width * 0.7,
    320,
  );
  const turned = outcome === 'right' || outcome === 'shown';

  return (
    <TrayLayout
      tray={tray}
      keys={options.map(option => (
        <Key
          key={option}
          id={option}
          label={t(`pictures.${option}`)}
          size={tray.cell}
        >
          <View style={phase === 'hold' && styles.held}>
            <Picture name={option} size={tray.cell * 0.62} />
          </View>
        </Key>
      ))}
    >
      <View
        role="img"
        aria-label={t(`pictures.${shown}`)}
        style={[styles.disc, { width: disc, height: disc }]}
      >
        {turned ? (
          <Pop>
            <Picture name={answer} size={disc * 0.64} />
          </Pop>
        ) : (
          phase !== 'ready' && <Picture name={shown} size={disc * 0.64} />
        )}
      </View>
      <View style={styles.legend}>
        {pairs.map(([one, other]) => (
          <View key={one} style={styles.pair}>
            <Picture name={one} size={24} />
            <Icon name="swap-horizontal" size={16} color="quiet" />
            <Picture name={other} size={24} />
          </View>
        ))}
      </View>
    </TrayLayout>
  );
}

export const oppositesScene = defineScene(opposites, { Scene });

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 8,
    borderColor: colors.card,
    backgroundColor: '#3F5C9A',
  },
  held: { opacity: 0.25 },
  legend: {
    height: LEGEND_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.tiny,
  },
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.tiny,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
});
