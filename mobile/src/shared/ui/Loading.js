import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTexts } from '../i18n/translate';
import { texts } from '../texts';
import { layout } from '../theme/layout';
import { Text } from './Text';

/** What comes from the phone's own storage is here before this, and a spinner would only flash. */
const BLINK_MS = 150;

export function Loading() {
  const t = useTexts(texts);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsSlow, BLINK_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="progressbar" aria-label={t('loading')} style={layout.notice}>
      {isSlow && <ActivityIndicator aria-hidden size="large" />}
      {isSlow && <Text tone="muted">{t('loading')}</Text>}
    </View>
  );
}
