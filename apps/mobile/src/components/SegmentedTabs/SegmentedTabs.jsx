import { View } from 'react-native';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './SegmentedTabs.styles';

/** `tabs` is `[{value, label, count?}]`. */
export default function SegmentedTabs({ tabs, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text centered variant="label" color={isSelected ? 'primaryDark' : 'soft'}>
              {tab.count ? `${tab.label} ${tab.count}` : tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
