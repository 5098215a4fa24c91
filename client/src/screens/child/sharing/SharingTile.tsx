import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { ChildProps } from '../../../navigation/routes';
import { useAppSelector, useChildProfile } from '../../../store/hooks';
import { isSwitchedOn, selectSharing } from '../../../store/sharing';
import { colors, radius, space } from '../../../theme';
import { HomeTile } from '../home/HomeTile';

export function SharingTile() {
  const { t } = useTranslation();
  const navigation = useNavigation<ChildProps<'Home'>['navigation']>();
  const { id } = useChildProfile();
  const on = useAppSelector(state => isSwitchedOn(selectSharing(state, id)));

  return (
    <HomeTile
      picture="round-pushpin"
      label={t(on ? 'location.tileOn' : 'location.sharing')}
      fill={on ? 'tileGreen' : 'tileYellow'}
      badge={
        on && (
          <View style={styles.badge}>
            <Icon name="eye" size={22} color="onDark" />
          </View>
        )
      }
      onPress={() => navigation.navigate('Sharing')}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    padding: space.tiny,
    borderRadius: radius.round,
    backgroundColor: colors.childDeep,
  },
});
