import { View } from 'react-native';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { space } from '../../shared/theme/palette';
import { themedStyles } from '../../shared/theme/styles';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  inProgress: { icon: 'time', tone: 'info' },
  pending: { icon: 'ellipse-outline' },
};

function Milestone({ name, state, date, isLast }) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const { icon, tone } = LOOKS[state];
  return (
    <View accessible role="listitem" testID="milestone" style={styles.milestone}>
      <View style={styles.rail}>
        <Icon name={icon} tone={tone} size={26} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !isLast && styles.spaced]}>
        <Text variant="strong">{t(name)}</Text>
        <Text variant="detail" tone={tone}>
          {date ? `${t(state)} • ${format.day(date)}` : t(state)}
        </Text>
      </View>
    </View>
  );
}

export const Timeline = ({ milestones }) => (
  <View role="list">
    {milestones.map(({ key, ...milestone }, place) => (
      <Milestone key={key} name={key} isLast={place === milestones.length - 1} {...milestone} />
    ))}
  </View>
);

const useStyles = themedStyles((colors) => ({
  milestone: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, gap: 2, paddingTop: 2 },
  spaced: { paddingBottom: space.l },
}));
