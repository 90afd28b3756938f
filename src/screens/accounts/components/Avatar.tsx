import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui';
import {getInitials, type ManagedUser} from '../../../domain/accounts';
import {RADII, useTheme} from '../../../theme';

const SIZE = 40;

export function Avatar({user}: {user: ManagedUser}): ReactElement {
  const {colors} = useTheme();
  const tone = user.isActive && !user.isPending ? 'brand' : 'neutral';
  return (
    <View
      aria-hidden
      style={[styles.avatar, {backgroundColor: colors[`${tone}Fill`]}]}>
      <AppText variant="control" color={tone} allowFontScaling={false}>
        {getInitials(user.displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
