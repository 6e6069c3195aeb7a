import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTexts } from '../i18n/translate';
import { texts } from '../texts';
import { layout } from '../theme/layout';
import { useColors } from '../theme/styles';
import { Text } from './Text';

/** What comes from the phone's own storage is here before this, and a spinner would only flash. */
const BLINK_MS = 150;

export function Loading() {
  const t = useTexts(texts);
  const { accent } = useColors();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsSlow, BLINK_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="progressbar" aria-label={t('loading')} style={layout.notice}>
      {isSlow && <ActivityIndicator aria-hidden size="large" color={accent} />}
      {isSlow && <Text tone="muted">{t('loading')}</Text>}
    </View>
  );
}
