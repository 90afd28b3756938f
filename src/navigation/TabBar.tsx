import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import Network from 'lucide-react-native/icons/network';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, DockedBar, Icon, Row, Touchable} from '../components/ui';
import {createThemedStyles, RADII, SPACING, useTheme} from '../theme';
import type {TabParamList} from './types';

const TABS = {
  Home: {icon: House, labelKey: 'common.tabs.home'},
  Tree: {icon: Network, labelKey: 'common.tabs.tree'},
  Routes: {icon: Route, labelKey: 'common.tabs.routes'},
  Actions: {icon: ClipboardCheck, labelKey: 'common.tabs.actions'},
} as const satisfies Record<keyof TabParamList, unknown>;

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {pageGradient} = useTheme();
  const styles = useStyles();
  // The page's last colour continues behind the bar's rounded corners.
  const [, backgroundColor] = pageGradient[pageGradient.length - 1];
  return (
    <View style={{backgroundColor}}>
      <DockedBar>
        <Row role="tablist" gap="none" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const {icon, labelKey} = TABS[route.name as keyof TabParamList];
            const isSelected = index === state.index;
            const color = isSelected ? 'brand' : 'textSecondary';
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={t(labelKey)}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(route.name, route.params)}
                style={styles.tab}>
                <View style={[styles.pill, isSelected && styles.selectedPill]}>
                  <Icon icon={icon} color={color} />
                </View>
                <AppText
                  variant="label"
                  color={color}
                  maxFontSizeMultiplier={1.3}>
                  {t(labelKey)}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      </DockedBar>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {paddingHorizontal: SPACING.sm},
  tab: {flex: 1, alignItems: 'center', gap: 2},
  pill: {
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  selectedPill: {backgroundColor: colors.brandFill},
}));
