import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { Heading } from '../../shared/ui/Heading';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

/** Says where a code went, after a `lead` of the screen's own if it has one. */
export function CodeHeading({ email, lead, children }) {
  const t = useTexts(texts);
  return (
    <View>
      <Heading title={t('title')} subtitle={lead ?? t('sentTo')} />
      <Text testID="code-address" variant="strong" center style={styles.address}>
        {email}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ address: { fontSize: 18 } });
