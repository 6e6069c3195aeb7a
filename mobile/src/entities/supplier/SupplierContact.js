import { Linking, View } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useHome } from '../meter/hooks';
import { texts } from './texts';

const supplierOf = ({ supplier }) => supplier;

/** How to reach the supplier, from the stored snapshot, so that it shows offline too. */
export function SupplierContact() {
  const t = useTexts(texts);
  const toast = useToast();
  const { data: supplier } = useHome(supplierOf);
  if (!supplier) return null;

  const { name, street, place, phone, email } = supplier;
  const way = (icon, label, url) => (
    <Button
      variant="link"
      role="link"
      icon={icon}
      label={label}
      onPress={() => Linking.openURL(url).catch(toast)}
    />
  );
  return (
    <View testID="supplier-contact">
      <Text variant="detail" center>
        {t('help', { name })}
        {`\n${street}, ${place}`}
      </Text>
      {phone && way('call-outline', phone, `tel:${phone.replace(/[^\d+]/g, '')}`)}
      {email && way('mail-outline', email, `mailto:${email}`)}
    </View>
  );
}
