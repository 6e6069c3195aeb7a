import { View } from 'react-native';
import { useTexts } from '../../shared/i18n/translate';
import { radius, space } from '../../shared/theme/palette';
import { themedStyles } from '../../shared/theme/styles';
import { RoundIcon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { texts } from './texts';

// It is a picture, so its words keep their size. The fields below say the same in text that grows.
const Printed = (props) => <Text allowFontScaling={false} {...props} />;

function Lines({ widths }) {
  const styles = useStyles();
  return widths.map((width) => <View key={width} style={[styles.line, { width }]} />);
}

function Marked({ label, example }) {
  const styles = useStyles();
  return (
    <View style={styles.marked}>
      <Printed variant="caption" tone="info">
        {label}
      </Printed>
      <Printed variant="label" figures>
        {example}
      </Printed>
    </View>
  );
}

/** The top of a bill, with the two numbers marked. */
export function BillDrawing() {
  const t = useTexts(texts);
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('drawing')} style={styles.desk}>
      <View style={styles.paper}>
        <View style={styles.row}>
          <View style={styles.sender}>
            <View style={styles.logo}>
              <RoundIcon name="flash" size={28} />
              <Printed variant="strong">{t('bill')}</Printed>
            </View>
            <Lines widths={['90%', '70%', '80%']} />
          </View>
          <View style={styles.numbers}>
            <Marked label={t('code')} example="01••••••••" />
            <Marked label={t('customerNumber')} example="00••••••" />
          </View>
        </View>
        <Lines widths={['100%', '85%']} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: {
    paddingTop: space.m,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.tones.neutral.ground,
  },
  paper: {
    gap: space.s,
    padding: space.m,
    borderTopLeftRadius: radius.s,
    borderTopRightRadius: radius.s,
    backgroundColor: colors.page,
  },
  row: { flexDirection: 'row', gap: space.s },
  sender: { flex: 1, gap: space.s },
  logo: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  numbers: { gap: space.xs },
  line: { height: 5, borderRadius: radius.round, backgroundColor: colors.border },
  marked: {
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.s,
    borderColor: colors.bar,
    backgroundColor: colors.tones.info.ground,
  },
}));
