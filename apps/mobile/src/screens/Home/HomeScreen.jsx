import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Body, Logo, Screen, Stack, TabHeader, Text } from '../../components';
import CategoryGrid from '../../components/ServiceFinder/CategoryGrid';
import ServiceFinder from '../../components/ServiceFinder/ServiceFinder';
import styles from './HomeScreen.styles';
import LiveRequests from './LiveRequests';
import UnfinishedRequest from './UnfinishedRequest';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  // Each service chosen starts the search afresh, so that coming back shows the draft.
  const [searchCount, setSearchCount] = useState(0);

  const start = useCallback(
    ({ id }) => {
      Keyboard.dismiss();
      navigation.navigate('NewRequest', { category: id });
      setSearchCount((count) => count + 1);
    },
    [navigation],
  );

  // While searching the words give way, to leave room for results above the keyboard.
  const hero = (searchBox, isSearching) => (
    <Stack gap="lg" style={styles.hero}>
      {!isSearching && (
        <Stack gap="xs">
          <Text variant="hero" color="onPrimary">
            {t('home.title')}
          </Text>
          <Text variant="detail" color="onPrimary">
            {t('home.promise')}
          </Text>
        </Stack>
      )}
      {searchBox}
    </Stack>
  );

  return (
    <Screen header={<TabHeader title={t('common.appName')} leading={<Logo size={32} />} />}>
      <Body contentStyle={styles.content}>
        <ServiceFinder key={searchCount} frame={hero} onChoose={start}>
          <UnfinishedRequest />
          <CategoryGrid onChoose={start} />
          <LiveRequests />
        </ServiceFinder>
      </Body>
    </Screen>
  );
}
